import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format/numbers';
import { listConflicts } from '../../domain/shelf/conflicts';
import { getErrorMessage, hasErrorCode } from '../../model/errors';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { ExpiredSignInNotice } from '../SignIn/ExpiredSignInNotice';

/** Says why the Shelf is not syncing or, if it is, points to hidden playlists or the first conflict. */
export function SyncNotice(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const { session, shelf, sync } = useStores();
  const isExpired = useStore(session, state => state.isExpired);
  const { status, error, syncNow } = useStore(sync);
  const conflictedId = useStore(
    shelf,
    state => listConflicts(state.playlists)[0]?.latest.id,
  );
  const unsupportedCount = useStore(shelf, state => state.unsupportedCount);

  if (isExpired) {
    return <ExpiredSignInNotice />;
  }
  if (status === 'offline') {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message="You're offline. Changes will sync when you reconnect."
      />
    );
  }
  if (error !== null) {
    return (
      <Notice
        tone="warning"
        icon="cloud-alert-outline"
        message={
          hasErrorCode(error, 'network_unavailable')
            ? "Can't reach Instep. Your changes are safe on this device."
            : `Couldn't sync. ${getErrorMessage(error)}`
        }
        action={{
          label: 'Try again',
          disabled: status === 'syncing',
          onPress: syncNow,
        }}
      />
    );
  }
  if (unsupportedCount > 0) {
    return (
      <Notice
        message={`Update Instep to see ${formatCount(unsupportedCount, 'playlist')} made with a newer version.`}
      />
    );
  }
  if (!conflictedId) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="call-split"
      message="A playlist was edited on two devices."
      action={{
        label: 'Compare',
        onPress: () =>
          navigation.navigate('SyncConflict', { playlistId: conflictedId }),
      }}
    />
  );
}
