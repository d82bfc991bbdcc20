import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Track } from '../model/track';
import { Row } from '../theme/layout';
import { RADII } from '../theme/themes';
import { CoverArt } from './CoverArt';
import { Icon } from './Icon';

interface PlaylistCoverProps {
  tracks: Pick<Track, 'songId' | 'artUrl'>[];
  size: number;
}

/** The covers of the first four tracks, or of the first one when there are fewer. */
export function PlaylistCover({
  tracks,
  size,
}: PlaylistCoverProps): ReactElement {
  const rows =
    tracks.length >= 4
      ? [tracks.slice(0, 2), tracks.slice(2, 4)]
      : [tracks.slice(0, 1)];
  return (
    <Frame $size={size}>
      {tracks.length === 0 && <Icon name="music-note" color="textSecondary" />}
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex}>
          {row.map(({ songId, artUrl }, columnIndex) => (
            <CoverArt
              key={columnIndex}
              songId={songId}
              artUrl={artUrl}
              size={size / rows.length}
              radius={0}
            />
          ))}
        </Row>
      ))}
    </Frame>
  );
}

const Frame = styled.View<{ $size: number }>`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
