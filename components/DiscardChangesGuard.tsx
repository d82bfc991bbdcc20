import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before its screen closes while `hasChanges`, whether by a button, a gesture or Android back. */
export function DiscardChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title="Leave without saving?"
        message="What you did on this screen will be lost."
        confirmLabel="Discard"
        cancelLabel="Stay"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
