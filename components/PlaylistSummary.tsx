import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { formatPlaylistLength } from '../domain/format/playlistText';
import type { PublicPlaylist } from '../model/playlist';
import { Column, Row } from '../theme/layout';
import { Caption, Heading, Title } from '../theme/text';
import { SIZES } from '../theme/themes';
import { useLayoutSize } from '../theme/useLayoutSize';
import { PlaylistCover } from './PlaylistCover';
import { getTrackBars } from './tempoBars';
import { TempoChart } from './TempoChart';
import { TempoTag } from './TempoTag';

const MAX_LARGE_TITLE_LENGTH = 16;

/** A playlist's cover, title, length, tempo and chart. `children` appear beside the tempo tag. */
export function PlaylistSummary({
  playlist,
  children,
}: PropsWithChildren<{ playlist: PublicPlaylist }>): ReactElement {
  const { isNarrow } = useLayoutSize();
  const bars = useMemo(() => getTrackBars(playlist.tracks), [playlist.tracks]);
  const TitleText =
    isNarrow || playlist.title.length > MAX_LARGE_TITLE_LENGTH
      ? Heading
      : Title;
  return (
    <>
      <Row $gap="lg">
        <PlaylistCover
          tracks={playlist.tracks}
          size={isNarrow ? SIZES.coverLarge : SIZES.coverHero}
        />
        <Column $grow $gap="xs">
          <TitleText>{playlist.title}</TitleText>
          <Caption>{formatPlaylistLength(playlist)}</Caption>
          <Row $gap="sm" $wrap>
            <Column>
              <TempoTag target={playlist} />
            </Column>
            {children}
          </Row>
        </Column>
      </Row>
      {bars.length > 0 && <TempoChart bars={bars} />}
    </>
  );
}
