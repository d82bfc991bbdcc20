import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import type { QueueItem } from '../../domain/playback/createQueue';
import { describeItem } from '../../domain/playback/describeItem';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { Body, Heading, Numeral } from '../../theme/text';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { BeatIndicator } from './BeatIndicator';

interface ItemHeadingProps {
  playlist: PublicPlaylist;
  item: QueueItem;
}

/** The song's title and artist, beside the tempo that is heard. A title in large text takes the full width. */
export function ItemHeading({
  playlist,
  item,
}: ItemHeadingProps): ReactElement {
  const { bpm, hasMusic, mode, status } = useStore(useStores().player.listen);
  const { title, artist } = describeItem(item, playlist, mode);
  const { track } = item;
  const isEstimate = hasMusic && !track?.verified;
  const roundedBpm = Math.round(bpm);
  const { hasLargeText } = useLayoutSize();
  const heading = <Heading numberOfLines={2}>{title}</Heading>;
  return (
    <>
      {hasLargeText && heading}
      <Row $gap="md">
        <Column $grow $gap="xs">
          {!hasLargeText && heading}
          <Row>
            <Body $color="textSecondary" numberOfLines={hasLargeText ? 2 : 1}>
              {artist}
            </Body>
            {track && !hasLargeText && (
              <TrackNumber $color="textSecondary">
                {`\u00a0· ${track.position + 1} of ${playlist.tracks.length}`}
              </TrackNumber>
            )}
          </Row>
        </Column>
        <Column
          accessible
          role="img"
          aria-label={`Playing at ${isEstimate ? 'about ' : ''}${roundedBpm} BPM`}
          $align="center"
        >
          <Numeral $size="display" $color="accent">
            {isEstimate && <Numeral $color="accent">≈</Numeral>}
            {roundedBpm}
          </Numeral>
          <BeatIndicator isPlaying={status === 'playing'} />
        </Column>
      </Row>
    </>
  );
}

/** A long artist name is shortened first. */
const TrackNumber = styled(Body)`
  flex-shrink: 0;
`;
