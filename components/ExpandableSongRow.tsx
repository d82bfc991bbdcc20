import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Song } from '../model/song';
import { Card, Column } from '../theme/layout';
import { SPACING } from '../theme/themes';
import { SongRow, type SongNote } from './SongRow';

interface ExpandableSongRowProps extends PropsWithChildren {
  song: Song;
  note?: SongNote;
  /** At most one row of a list is expanded. */
  expandedSongId: string | null;
  onExpand(songId: string | null): void;
}

/** A song that shows `children` below it while it is expanded. */
export function ExpandableSongRow({
  song,
  note,
  expandedSongId,
  onExpand,
  children,
}: ExpandableSongRowProps): ReactElement {
  const isExpanded = song.id === expandedSongId;
  return (
    <Panel $background={isExpanded ? 'surface' : 'background'}>
      <SongRow
        song={song}
        note={note}
        isExpanded={isExpanded}
        onPress={() => onExpand(isExpanded ? null : song.id)}
      />
      {isExpanded && <Details $gap="sm">{children}</Details>}
    </Panel>
  );
}

/** It extends into the gutter, so that the cover stays aligned with the rest of the screen. */
const Panel = styled(Card)`
  margin: 0 -${SPACING.sm}px;
  padding: 0 ${SPACING.sm}px;
`;

const Details = styled(Column)`
  padding: ${SPACING.xs}px 0 ${SPACING.sm}px;
`;
