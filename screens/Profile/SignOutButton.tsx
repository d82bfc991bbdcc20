import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatCount } from '../../domain/format/numbers';
import { useStores } from '../../stores/StoresContext';

export function SignOutButton(): ReactElement {
  const { draft, session, sync } = useStores();
  const pendingCount = useStore(sync, state => state.pendingCount);
  const editedDraft = useStore(draft, state =>
    state.isEdited ? state.playlist : null,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const { signOut } = session.getState();
  const warnings = [
    pendingCount > 0 &&
      "Your other devices won't get unsynced changes until you sign in here again.",
    editedDraft && `“${editedDraft.title}” isn't saved, and will be discarded.`,
  ].filter(Boolean);

  return (
    <>
      <Button
        label="Sign out"
        onPress={warnings.length > 0 ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <ConfirmSheet
          title={
            pendingCount > 0
              ? `${formatCount(pendingCount, 'change')} not synced`
              : 'Sign out?'
          }
          message={warnings.join(' ')}
          confirmLabel="Sign out anyway"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
