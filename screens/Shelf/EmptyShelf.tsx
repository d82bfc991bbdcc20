import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { getErrorMessage } from '../../model/errors';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { ShelfDrawing } from './ShelfDrawing';
import { SyncNotice } from './SyncNotice';

export function EmptyShelf(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { session, shelf, sync } = useStores();
  const isGuest = useStore(session, state => state.user === null);
  const unsupportedCount = useStore(shelf, state => state.unsupportedCount);
  const { status, lastSuccessAt, error, syncNow } = useStore(sync);

  // Until a sync succeeds, the account may have playlists that this device has not fetched.
  const isAwaitingSync =
    lastSuccessAt === null && (status === 'syncing' || status === 'failed');
  if (isAwaitingSync) {
    return error === null ? (
      <SkeletonRows label="Loading playlists" />
    ) : (
      <EmptyState
        illustration="cloud-off-outline"
        title="Couldn't load your playlists"
        message={getErrorMessage(error)}
      >
        <Button
          variant="primary"
          label="Try again"
          isLoading={status === 'syncing'}
          onPress={syncNow}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SyncNotice />
      <EmptyState
        illustration={<ShelfDrawing />}
        title={unsupportedCount > 0 ? 'No other playlists' : 'No playlists yet'}
        message="Pick a tempo, a run, a swing or a ride, and save the music that fits."
      >
        <Button
          variant="primary"
          label="Build"
          onPress={() => navigation.navigate('Tabs', { screen: 'Build' })}
        />
        {isGuest && (
          <TextButton
            label="Sign in to see your playlists"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </EmptyState>
    </>
  );
}
