import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { PlaylistCover } from '../../components/PlaylistCover';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { formatTempoTarget } from '../../domain/format/playlistText';
import { formatMinutes } from '../../domain/format/time';
import {
  findFirstMovedTrack,
  subtractTracks,
} from '../../domain/playlist/trackDifferences';
import { formatEditTime } from '../../domain/shelf/formatEditTime';
import type { Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { Card, Column } from '../../theme/layout';
import { Body, Caption, Label } from '../../theme/text';
import { SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { useScaledWidth } from '../../theme/useScaledWidth';

const MAX_LISTED_TRACK_COUNT = 3;

interface VersionCardProps {
  name: string;
  playlist: Playlist;
  /** Values that differ from this version's are highlighted. */
  other: Playlist;
  onKeep(): void;
}

export function VersionCard({
  name,
  playlist,
  other,
  onKeep,
}: VersionCardProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const { isShort } = useLayoutSize();
  const minWidth = useScaledWidth(SIZES.fieldMinWidth);
  const otherFields = describeVersion(other, playlist);
  return (
    <Card
      role="group"
      aria-label={name}
      $grow
      $gap="md"
      $padding="md"
      $justify="space-between"
      style={{ minWidth }}
    >
      <Column $gap="sm">
        <Column>
          <Label role="heading">{name}</Label>
          <Caption>{formatEditTime(playlist.updatedAt, new Date())}</Caption>
        </Column>
        {!isShort && (
          <CoverArea onLayout={onLayout}>
            <PlaylistCover tracks={playlist.tracks} size={width} />
          </CoverArea>
        )}
        {Object.entries(describeVersion(playlist, other)).map(
          ([label, value]) => (
            <Column key={label} accessible>
              <Caption>{label}</Caption>
              <Body
                $weight="medium"
                $color={
                  value === otherFields[label] ? 'textPrimary' : 'warning'
                }
              >
                {value}
              </Body>
            </Column>
          ),
        )}
      </Column>
      <Button
        label="Keep only this"
        accessibilityLabel={`Keep only this: ${name}`}
        onPress={onKeep}
      />
    </Card>
  );
}

function describeVersion(
  playlist: Playlist,
  other: Playlist,
): Record<string, string> {
  const movedTrack = findFirstMovedTrack(playlist.tracks, other.tracks);
  return {
    Title: playlist.title,
    Songs: `${playlist.tracks.length} · ${formatMinutes(playlist.totalS)}`,
    Tempo: formatTempoTarget(playlist),
    'Only here': formatTrackTitles(
      subtractTracks(playlist.tracks, other.tracks),
    ),
    ...(movedTrack && {
      Order: `${movedTrack.position + 1}. ${movedTrack.title}`,
    }),
  };
}

function formatTrackTitles(tracks: Track[]): string {
  const titles = tracks
    .slice(0, MAX_LISTED_TRACK_COUNT)
    .map(({ title }) => title)
    .join(', ');
  const unlistedCount = tracks.length - MAX_LISTED_TRACK_COUNT;
  return unlistedCount > 0
    ? `${titles} and ${unlistedCount} more`
    : titles || 'Nothing';
}

const CoverArea = styled.View`
  aspect-ratio: 1;
`;
