import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { CoverBackdrop } from '../../components/CoverBackdrop';
import { Entrance } from '../../components/Entrance';
import { MiniPlayer } from '../../components/player/MiniPlayer';
import { PlaylistSummary } from '../../components/PlaylistSummary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import type { Navigation } from '../../navigation/routes';
import { usePreparedBeats } from '../../stores/player/deviceFileHooks';
import { Column, Gutter, Row } from '../../theme/layout';
import { SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { DownloadCard } from '../Download/DownloadCard';
import { ExportSheet } from '../Export/ExportSheet';
import { ShareSheet } from '../Share/ShareSheet';
import {
  PlaylistSyncNotice,
  PlaylistSyncStatus,
} from '../SyncConflict/PlaylistSyncStatus';
import { AddSongSheet } from './AddSongSheet';
import { PlaylistButtons, type SheetName } from './PlaylistButtons';
import { PlaylistMenu } from './PlaylistMenu';
import { PlaylistNotices } from './PlaylistNotices';
import { TrackList } from './TrackList';
import { usePlaylistEdits } from './usePlaylistEdits';

export function PlaylistContent({
  playlist,
}: {
  playlist: Playlist;
}): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { isWide } = useLayoutSize();
  const { edits, pendingEdit } = usePlaylistEdits(playlist.id);
  const [isSummaryHidden, setIsSummaryHidden] = useState(false);
  // The summary remounts when a rotation changes the number of columns, so the sheets stay outside it.
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [addition, setAddition] = useState<Pick<Track, 'segmentRef'> | null>(
    null,
  );
  const openSongSearch = useCallback(
    (segmentRef: number | null) => setAddition({ segmentRef }),
    [],
  );
  usePreparedBeats(playlist.tracks);

  const summary = (
    <Summary $gap="md">
      <PlaylistSummary playlist={playlist}>
        <PlaylistSyncStatus playlistId={playlist.id} />
      </PlaylistSummary>
      <Entrance order={2}>
        <Column $gap="md">
          <PlaylistButtons playlist={playlist} onOpenSheet={setOpenSheet} />
          <DownloadCard playlist={playlist} />
          <PlaylistSyncNotice playlistId={playlist.id} />
          <PlaylistNotices
            playlist={playlist}
            isFilling={pendingEdit === 'fill'}
            edits={edits}
          />
        </Column>
      </Entrance>
    </Summary>
  );

  return (
    <Screen
      hasTwoColumns
      isScrollable={false}
      backdrop={<CoverBackdrop track={playlist.tracks[0]} />}
      header={
        <StackHeader
          title={isSummaryHidden && !isWide ? playlist.title : undefined}
        >
          <PlaylistMenu
            playlist={playlist}
            onAddSong={() => openSongSearch(null)}
            onRegenerate={edits.regenerateTracks}
            onExport={() => setOpenSheet('exportChoice')}
          />
        </StackHeader>
      }
    >
      <Row $grow $align="stretch">
        {isWide && (
          <Column $grow>
            <ScrollView>{summary}</ScrollView>
          </Column>
        )}
        <Column $grow>
          <TrackList
            playlist={playlist}
            edits={edits}
            pendingEdit={pendingEdit}
            header={isWide ? null : summary}
            onAddSong={openSongSearch}
            onScrollOffset={offset =>
              setIsSummaryHidden(offset > SIZES.coverLarge)
            }
          />
        </Column>
      </Row>
      <MiniPlayer onOpen={() => navigation.navigate('Listen')} />
      {addition && (
        <AddSongSheet
          playlist={playlist}
          segmentRef={addition.segmentRef}
          onAdd={edits.addSong}
          onClose={() => setAddition(null)}
        />
      )}
      {openSheet === 'share' && (
        <ShareSheet
          playlistId={playlist.id}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {(openSheet === 'defaultExport' || openSheet === 'exportChoice') && (
        <ExportSheet
          playlist={playlist}
          startsWithDefault={openSheet === 'defaultExport'}
          onReplaceSongs={edits.replaceSongs}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const Summary = styled(Gutter)`
  margin-bottom: ${SPACING.md}px;
`;
