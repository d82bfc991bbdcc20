import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatCount } from '../../domain/format/numbers';
import { selectEditedDraft } from '../../stores/draftStore';
import { useStores } from '../../stores/StoresContext';
import { waitForSync } from '../../stores/sync/waitForSync';

export function SignOutButton(): ReactElement {
  const { draft, session, sync } = useStores();
  const { pendingCount, hasPendingLinkDeletion } = useStore(sync);
  const editedDraft = useStore(draft, selectEditedDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSyncing, setIsSyncing] = useState(false);
  const { signOut } = session.getState();
  const warnings = [
    pendingCount > 0 &&
      "Your other devices won't get unsynced changes until you sign in here again.",
    hasPendingLinkDeletion &&
      'Until then, the link to a playlist you deleted still works.',
    editedDraft && `“${editedDraft.title}” isn't saved, and will be discarded.`,
  ].filter(Boolean);

  async function syncAndSignOut(): Promise<void> {
    const userId = session.getState().user?.id;
    setIsSyncing(true);
    await waitForSync(sync);
    setIsSyncing(false);
    // The user can edit or switch account during the sync.
    if (
      sync.getState().pendingCount > 0 ||
      selectEditedDraft(draft.getState())
    ) {
      setIsConfirming(true);
    } else if (session.getState().user?.id === userId) {
      await signOut();
    }
  }

  return (
    <>
      <Button label="Sign out" isLoading={isSyncing} onPress={syncAndSignOut} />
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
