import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MODE_ICONS, MODE_LABELS } from '../../components/modeOptions';
import { PlaylistCover } from '../../components/PlaylistCover';
import { StatusLabel } from '../../components/StatusLabel';
import { describePlaylistSync, SyncLabel } from '../../components/SyncLabel';
import { TempoTag } from '../../components/TempoTag';
import { Touchable } from '../../components/Touchable';
import {
  formatPlaylistLength,
  formatTempoTarget,
} from '../../domain/format/playlistText';
import type { ShelfItem } from '../../domain/shelf/searchShelf';
import type { SavedPlaylist } from '../../model/playlist';
import type { Navigation } from '../../navigation/routes';
import { usePlaylistDownload } from '../../stores/download/usePlaylistDownload';
import { Column, Row } from '../../theme/layout';
import { Caption, Label } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { describeDownload } from '../Download/describeDownload';

interface PlaylistRowProps extends ShelfItem {
  onOpenMenu(playlist: SavedPlaylist): void;
}

export const PlaylistRow = memo(function PlaylistRowView({
  playlist,
  matchedTrack,
  onOpenMenu,
}: PlaylistRowProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { isNarrow, isWide } = useLayoutSize();
  const phoneCoverSize = isNarrow ? SIZES.coverMedium : SIZES.coverLarge;
  const hasSyncLabel =
    playlist.syncState !== 'synced' || playlist.conflictOfId !== null;
  const download = usePlaylistDownload(playlist, { offersDownload: false });
  const downloadLabel =
    download && describeDownload(download.status, download.counts);
  const detail = matchedTrack
    ? `${matchedTrack.title} · ${matchedTrack.artist}`
    : formatPlaylistLength(playlist);
  const labelParts = [
    playlist.title,
    `${MODE_LABELS[playlist.mode]} playlist`,
    detail,
    formatTempoTarget(playlist),
    hasSyncLabel && describePlaylistSync(playlist).text,
    downloadLabel?.text,
  ];

  return (
    <Container>
      <OpenButton
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() =>
          navigation.navigate('PlaylistDetail', { playlistId: playlist.id })
        }
        onLongPress={() => onOpenMenu(playlist)}
      >
        <PlaylistCover
          tracks={playlist.tracks}
          size={isWide ? SIZES.coverHero : phoneCoverSize}
        />
        <Column $grow>
          <Label $weight="medium" numberOfLines={2}>
            {playlist.title}
          </Label>
          <Row $gap="xs">
            <Icon
              name={matchedTrack ? 'music-note' : MODE_ICONS[playlist.mode]}
              color="textSecondary"
              size={SIZES.iconSmall}
            />
            <Caption numberOfLines={matchedTrack ? 1 : undefined}>
              {detail}
            </Caption>
          </Row>
          <TagLine $wrap>
            <TempoTag target={playlist} />
            {hasSyncLabel && <SyncLabel playlist={playlist} />}
            {downloadLabel && <StatusLabel {...downloadLabel} />}
          </TagLine>
        </Column>
      </OpenButton>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        label={`More actions for ${playlist.title}`}
        onPress={() => onOpenMenu(playlist)}
      />
    </Container>
  );
});

const Container = styled(Row)`
  padding: 0 ${SPACING.xs}px 0 ${SPACING.lg}px;
`;

const OpenButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.md}px;
  padding: ${SPACING.sm}px 0;
`;

const TagLine = styled(Row)`
  column-gap: ${SPACING.sm}px;
  row-gap: ${SPACING.xs}px;
  margin-top: ${SPACING.xs}px;
`;
