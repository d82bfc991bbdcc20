import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { getSegmentStyle } from '../../components/segmentStyles';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatClock } from '../../domain/format/time';
import type { Section } from '../../domain/playback/listSections';
import { formatSegmentDistance } from '../../domain/format/segmentDistance';
import { useStores } from '../../stores/StoresContext';
import type { ColorName } from '../../theme/colors';
import { Centered, Column } from '../../theme/layout';
import { Heading, Label, Numeral } from '../../theme/text';
import { NUMERAL_SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { useSectionElapsedS } from './useSectionElapsedS';

/** A smaller ring would cross the text. */
const MIN_RING_SIZE = 240;
const MAX_RING_SIZE = 400;
const RING_WIDTH = SPACING.md;
/** The fraction of the ring's diameter that a line of text can take. */
const TEXT_WIDTH_RATIO = 0.62;
/** The font size of "0:00" as a fraction of the ring's diameter. A longer time is smaller. */
const TIME_SIZE_RATIO = 0.38;
const SHORTEST_TIME_LENGTH = '0:00'.length;

/** The section's countdown, in a ring where there is room. An open section counts up. */
export function SectionTimer({ section }: { section: Section }): ReactElement {
  const { bpm, isSectionHeld } = useStore(useStores().player.listen);
  const { isWide, hasLargeText } = useLayoutSize();
  const [size, setSize] = useState(0);
  const elapsedS = useSectionElapsedS();
  const { segment, title, durationS } = section;
  useAnnouncement(title);

  const isOpenEnded = segment?.isOpenEnded ?? false;
  const timeS = isOpenEnded ? elapsedS : Math.max(durationS - elapsedS, 0);
  const color = segment ? getSegmentStyle(segment).color : 'success';
  const hasRing = size >= MIN_RING_SIZE && !hasLargeText;
  const textStyle = hasRing && { maxWidth: size * TEXT_WIDTH_RATIO };
  const timeText = formatClock(timeS);
  const fontSize = hasRing
    ? (size * TIME_SIZE_RATIO * SHORTEST_TIME_LENGTH) / timeText.length
    : NUMERAL_SIZES.result;
  const details = [
    isSectionHeld ? 'Staying here' : describeTimer(section),
    `${Math.round(bpm)}\u00a0BPM`,
  ];
  return (
    <Centered
      $grow={isWide}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(
          Math.floor(Math.min(layout.width, layout.height, MAX_RING_SIZE)),
        )
      }
    >
      {hasRing && (
        <Centered aria-hidden style={StyleSheet.absoluteFill}>
          <Ring
            size={size}
            color={isSectionHeld ? 'textSecondary' : color}
            fraction={isOpenEnded ? 1 : timeS / durationS}
          />
        </Centered>
      )}
      <Heading
        $color={color}
        $align="center"
        numberOfLines={2}
        style={textStyle}
      >
        {title}
      </Heading>
      <Column
        accessible
        role="timer"
        aria-label={`${timeText} ${isOpenEnded ? 'so far' : 'left'}`}
      >
        <Time style={{ fontSize, lineHeight: fontSize + SPACING.sm }}>
          {timeText}
        </Time>
      </Column>
      <Label
        $color="textSecondary"
        $weight="medium"
        $align="center"
        style={textStyle}
      >
        {details.filter(Boolean).join(hasRing ? '\n' : ' · ')}
      </Label>
    </Centered>
  );
}

/** Returns null for a segment that ends at its time. */
function describeTimer({ segment }: Section): string | null {
  if (!segment) {
    return 'Wind down';
  }
  if (segment.isOpenEnded) {
    return 'Until you move on';
  }
  return segment.distanceM
    ? `About ${formatSegmentDistance(segment.distanceM)}`
    : null;
}

function Ring({
  size,
  color,
  fraction,
}: {
  size: number;
  color: ColorName;
  fraction: number;
}): ReactElement {
  const { colors } = useTheme();
  const centre = size / 2;
  const radius = centre - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: centre,
    cy: centre,
    r: radius,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  return (
    <Svg width={size} height={size}>
      <Circle {...circleProps} stroke={colors.surfaceRaised} />
      <Circle
        {...circleProps}
        stroke={colors[color]}
        strokeLinecap="round"
        strokeDasharray={[fraction * circumference, circumference]}
        transform={`rotate(-90 ${centre} ${centre})`}
      />
    </Svg>
  );
}

const Time = styled(Numeral).attrs({ allowFontScaling: false })`
  font-variant: tabular-nums;
`;
