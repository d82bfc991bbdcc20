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
        title="Discard changes?"
        message="You haven't applied them yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
