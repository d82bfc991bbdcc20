import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatPlaylistLength } from '../domain/format/playlistText';
import { getTempoPlan } from '../domain/playlist/TempoTarget';
import type { PublicPlaylist } from '../model/playlist';
import { Column, Row } from '../theme/layout';
import { Caption, Heading, Label, Title } from '../theme/text';
import { RADII, SHADOWS, SIZES, SPACING } from '../theme/themes';
import { useLayoutSize } from '../theme/useLayoutSize';
import { ElevationChart } from './ElevationChart';
import { Entrance } from './Entrance';
import { PlaylistCover } from './PlaylistCover';
import { getPlaylistBars } from './tempoBars';
import { TempoChart } from './TempoChart';
import { TempoTag } from './TempoTag';

/** The shadow separates the cover from a backdrop of its own colour. */
const RAISED_COVER_STYLE = {
  borderRadius: RADII.control,
  boxShadow: SHADOWS.raised,
};
const MAX_LARGE_TITLE_LENGTH = 16;
const MAX_MEDIUM_TITLE_LENGTH = 48;

/** A playlist's cover, title, length and tempo, with a chart where the tempo varies. `children` appear beside the tempo tag. */
export function PlaylistSummary({
  playlist,
  children,
}: PropsWithChildren<{ playlist: PublicPlaylist }>): ReactElement {
  const { elevation, tracks } = playlist;
  const plan = getTempoPlan(playlist);
  const { hasLargeText, isNarrow, isWide } = useLayoutSize();
  const phoneCoverSize = isNarrow ? SIZES.coverLarge : SIZES.coverHero;
  const chartHeight = isWide ? SIZES.illustration : SIZES.chartSmall;
  const bars = useMemo(() => getPlaylistBars(playlist), [playlist]);
  return (
    <>
      <Row $gap="lg">
        {!hasLargeText && (
          <Entrance order={0} motion="zoom" style={RAISED_COVER_STYLE}>
            <PlaylistCover
              tracks={tracks}
              size={isWide ? SIZES.coverTablet : phoneCoverSize}
            />
          </Entrance>
        )}
        <Details order={1}>
          <PlaylistTitle title={playlist.title} />
          <Caption>{formatPlaylistLength(playlist)}</Caption>
          <Row $gap="sm" $wrap>
            <Column>
              <TempoTag target={playlist} />
            </Column>
            {children}
          </Row>
        </Details>
      </Row>
      {plan.type === 'segments' && elevation?.length ? (
        <ElevationChart
          hasTempoLabels
          segments={plan.segments}
          elevation={elevation}
          height={chartHeight}
        />
      ) : (
        bars.length > 0 &&
        plan.type !== 'steady' && (
          <TempoChart bars={bars} height={chartHeight} />
        )
      )}
    </>
  );
}

/** A longer title gets smaller type, so that the buttons below it stay in view. */
function PlaylistTitle({ title }: { title: string }): ReactElement {
  const { isNarrow } = useLayoutSize();
  if (title.length > MAX_MEDIUM_TITLE_LENGTH) {
    return <Label role="heading">{title}</Label>;
  }
  if (isNarrow || title.length > MAX_LARGE_TITLE_LENGTH) {
    return <Heading>{title}</Heading>;
  }
  return <Title>{title}</Title>;
}

const Details = styled(Entrance)`
  flex: 1;
  gap: ${SPACING.xs}px;
`;
