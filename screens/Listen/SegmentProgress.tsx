import { useMemo, type ReactElement } from 'react';
import { ElevationChart } from '../../components/ElevationChart';
import { Icon } from '../../components/Icon';
import { getSegmentStyle } from '../../components/segmentStyles';
import { getSegmentBars } from '../../components/tempoBars';
import { TempoChart } from '../../components/TempoChart';
import { useAnnouncement } from '../../components/useAnnouncement';
import {
  formatSegmentTitle,
  getSegmentName,
} from '../../domain/format/segmentText';
import { formatClock } from '../../domain/format/time';
import type { QueueItem } from '../../domain/playback/createQueue';
import type { PublicPlaylist } from '../../model/playlist';
import type { ElevationPoint } from '../../model/ride';
import type { Segment } from '../../model/segment';
import { Card, Column, Row } from '../../theme/layout';
import { Caption, Label, Numeral } from '../../theme/text';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { usePositionS } from './usePositionS';

/** A run's music outlasts its last segment. */
const FINISH_STYLE = { icon: 'flag-checkered', color: 'success' } as const;
const NO_ELEVATION: ElevationPoint[] = [];

interface SegmentProgressProps {
  playlist: PublicPlaylist;
  segments: Segment[];
  item: QueueItem;
}

/** The current segment, its remaining time and the position in the whole ride or workout. */
export function SegmentProgress({
  playlist,
  segments,
  item,
}: SegmentProgressProps): ReactElement {
  const { isNarrow } = useLayoutSize();
  const elapsedS = item.startS + usePositionS();
  const bars = useMemo(() => getSegmentBars(segments), [segments]);
  const index = item.segmentRef ?? 0;
  const segment = segments[index];
  const nextSegment: Segment | undefined = segments[index + 1];
  const isFinished = !nextSegment && elapsedS > segment.endS;
  const { icon, color } = isFinished ? FINISH_STYLE : getSegmentStyle(segment);
  const title = isFinished
    ? 'Workout done'
    : formatSegmentTitle(segments, index);
  useAnnouncement(title);
  return (
    <Card $padding="md" $gap="sm">
      <Row $gap="md">
        {!isNarrow && <Icon name={icon} color={color} />}
        <Column $grow>
          <Label>{title}</Label>
          <Caption>
            {nextSegment
              ? `Then ${getSegmentName(nextSegment).toLowerCase()} · ${nextSegment.bpm}\u00a0BPM`
              : `${formatClock(segment.endS)} in all`}
          </Caption>
        </Column>
        {item.hasFixedDuration && !isFinished && (
          <Row accessible role="timer" $gap="xs" $align="baseline">
            <Numeral>{formatClock(segment.endS - elapsedS)}</Numeral>
            <Caption>left</Caption>
          </Row>
        )}
      </Row>
      {playlist.mode === 'ride' && !segment.effort ? (
        <ElevationChart
          segments={segments}
          elevation={playlist.elevation ?? NO_ELEVATION}
          markerS={Math.min(elapsedS, segment.endS)}
        />
      ) : (
        <TempoChart bars={bars} activeIndex={index} />
      )}
    </Card>
  );
}
