import { Fragment, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { formatCount } from '../domain/format/numbers';
import { clampNumber } from '../domain/math/clampNumber';
import { summarizeTerrain } from '../domain/ride/terrainBpm';
import type { ElevationPoint } from '../model/ride';
import type { Segment } from '../model/segment';
import { getFontFamily } from '../theme/getFontFamily';
import { FONT_SIZES, OPACITIES, SIZES } from '../theme/themes';
import {
  createElevationGeometry,
  type ElevationGeometry,
} from './elevationGeometry';
import { SEGMENT_STYLES } from './segmentStyles';
import { useMeasuredWidth } from './useMeasuredWidth';

const LINE_WIDTH = 3;
const MARKER_RADIUS = 5;
const STRIP_HEIGHT = 26;
const STRIP_LINE_Y = 22;
const STRIP_TEXT_Y = 15;
const MIN_LABELLED_WIDTH = 22;

interface ElevationChartProps {
  segments: Segment[];
  /** An empty profile is drawn flat. */
  elevation: ElevationPoint[];
  markerS?: number | null;
  /** Writes each segment's BPM above the profile, where it fits. */
  hasTempoLabels?: boolean;
  height?: number;
}

/** A ride's elevation over moving time, coloured by terrain. */
export function ElevationChart({
  segments,
  elevation,
  markerS = null,
  hasTempoLabels,
  height = SIZES.chartSmall,
}: ElevationChartProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const geometry = useMemo(
    () => createElevationGeometry(segments, elevation, width, height),
    [segments, elevation, width, height],
  );
  // At either end of the ride, the whole marker stays inside the chart.
  const markerX = clampNumber(
    geometry.getX(markerS ?? 0),
    MARKER_RADIUS,
    width - MARKER_RADIUS,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={describeTerrain(segments)}
      onLayout={onLayout}
    >
      {hasTempoLabels && (
        <TempoStrip segments={segments} geometry={geometry} width={width} />
      )}
      <Svg width={width} height={height}>
        {geometry.paths.map(({ type, linePath, areaPath }) => (
          <Fragment key={type}>
            <Path
              d={areaPath}
              fill={colors[SEGMENT_STYLES[type].color]}
              fillOpacity={OPACITIES.chartFill}
            />
            <Path
              d={linePath}
              fill="none"
              stroke={colors[SEGMENT_STYLES[type].color]}
              strokeWidth={LINE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Fragment>
        ))}
        {markerS !== null && (
          <>
            <Path d={`M${markerX} 0V${height}`} stroke={colors.textSecondary} />
            <Circle
              cx={markerX}
              cy={geometry.getY(markerS)}
              r={MARKER_RADIUS}
              fill={colors.textPrimary}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

interface TempoStripProps {
  segments: Segment[];
  geometry: ElevationGeometry;
  width: number;
}

function TempoStrip({
  segments,
  geometry: { paths, getX },
  width,
}: TempoStripProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={STRIP_HEIGHT}>
      {paths.map(({ type }) => (
        <Path
          key={type}
          d={segments
            .filter(segment => segment.type === type)
            .map(
              ({ startS, endS }) =>
                `M${getX(startS)} ${STRIP_LINE_Y}H${getX(endS)}`,
            )
            .join('')}
          stroke={colors[SEGMENT_STYLES[type].color]}
          strokeWidth={LINE_WIDTH}
        />
      ))}
      {segments
        .filter(({ startS, endS }) => getX(endS - startS) >= MIN_LABELLED_WIDTH)
        .map(({ type, startS, endS, bpm }) => (
          <SvgText
            key={startS}
            x={getX((startS + endS) / 2)}
            y={STRIP_TEXT_Y}
            textAnchor="middle"
            fontFamily={getFontFamily('semiBold')}
            fontSize={FONT_SIZES.footnote}
            fill={colors[SEGMENT_STYLES[type].color]}
          >
            {bpm}
          </SvgText>
        ))}
    </Svg>
  );
}

function describeTerrain(segments: Segment[]): string {
  const parts = summarizeTerrain(segments).map(
    ({ type, segmentCount, bpm }) =>
      `${formatCount(segmentCount, type)} at ${bpm} BPM`,
  );
  return `Elevation chart: ${parts.join(', ')}`;
}
