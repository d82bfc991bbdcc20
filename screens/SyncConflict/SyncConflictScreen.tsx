import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useToasts } from '../../components/useToasts';
import { listConflicts } from '../../domain/shelf/conflicts';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import {
  keepBothVersions,
  keepOnlyCopy,
} from '../../stores/sync/conflictResolution';
import { Row } from '../../theme/layout';
import { Body } from '../../theme/text';
import { VersionCard } from './VersionCard';

export function SyncConflictScreen({
  navigation,
  route,
}: ScreenProps<'SyncConflict'>): ReactElement {
  const { showToast, showUndoToast } = useToasts();
  const { playlistId } = route.params;
  const { shelf } = useStores();
  const { playlists, deletePlaylist } = useStore(shelf);
  const conflict = listConflicts(playlists).find(
    ({ latest, copy }) => latest.id === playlistId || copy.id === playlistId,
  );
  const header = <StackHeader title="Two versions" dismissal="close" />;

  if (!conflict) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="cloud-check-outline"
          title="All sorted"
          message="There are no versions left to compare."
        >
          <Button variant="primary" label="Done" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  const { latest, copy } = conflict;

  function finishWithOneVersion(
    message: string,
    undoChoice: (() => void) | null,
  ): void {
    if (!undoChoice) {
      return;
    }
    showUndoToast(message, undoChoice);
    if (playlistId === copy.id) {
      // The previous screen shows the copy, which no longer exists.
      navigation.popTo('PlaylistDetail', { playlistId: latest.id });
    } else {
      navigation.goBack();
    }
  }

  function finishWithBothVersions(): void {
    if (keepBothVersions(shelf, { latest, copy })) {
      showToast('Both versions are on your Shelf');
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="primary"
          label="Keep both"
          onPress={finishWithBothVersions}
        />
      }
    >
      <Body $color="textSecondary">
        This playlist was edited on two devices. We kept both, so nothing is
        lost.
      </Body>
      <Row $gap="sm" $align="stretch" $wrap>
        <VersionCard
          name="Latest"
          playlist={latest}
          other={copy}
          onKeep={() =>
            finishWithOneVersion(
              'Kept the latest version',
              deletePlaylist(copy.id),
            )
          }
        />
        <VersionCard
          name="Copy"
          playlist={copy}
          other={latest}
          onKeep={() =>
            finishWithOneVersion('Kept the copy', keepOnlyCopy(shelf, conflict))
          }
        />
      </Row>
    </Screen>
  );
}
