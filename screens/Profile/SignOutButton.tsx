import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatCount } from '../../domain/format/numbers';
import { useStores } from '../../stores/StoresContext';

export function SignOutButton(): ReactElement {
  const { session, sync } = useStores();
  const pendingCount = useStore(sync, state => state.pendingCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const { signOut } = session.getState();
  return (
    <>
      <Button
        label="Sign out"
        onPress={pendingCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${formatCount(pendingCount, 'change')} not synced`}
          message="Your other devices won't get unsynced changes until you sign in here again."
          confirmLabel="Sign out anyway"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
