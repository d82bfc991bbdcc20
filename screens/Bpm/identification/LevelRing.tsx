import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { CLIP_LEVEL_COUNT } from '../../../domain/tempo/ClipBuffer';

/** The ring is drawn in a square of 100 units around the origin. */
const VIEW_BOX = '-50 -50 100 100';
const INNER_RADIUS = 41.5;
const MIN_BAR_LENGTH = 0.3;
const MAX_BAR_LENGTH = 7.5;
const BAR_WIDTH = 1.6;

interface LevelRingProps {
  levels: readonly number[];
  diameter: number;
}

/** The microphone's level over the clip: one bar for each level, clockwise from the top. */
export function LevelRing({ levels, diameter }: LevelRingProps): ReactElement {
  const { colors } = useTheme();
  const bars = Array.from({ length: CLIP_LEVEL_COUNT }, (_, index) =>
    createBarPath(index, levels[index] ?? 0),
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={diameter} height={diameter} viewBox={VIEW_BOX}>
        <G strokeWidth={BAR_WIDTH} strokeLinecap="round">
          <Path
            d={bars.slice(0, levels.length).join('')}
            stroke={colors.accent}
          />
          <Path
            d={bars.slice(levels.length).join('')}
            stroke={colors.surfaceRaised}
          />
        </G>
      </Svg>
    </View>
  );
}

function createBarPath(index: number, level: number): string {
  const angle = (2 * Math.PI * index) / CLIP_LEVEL_COUNT;
  const length = Math.max(MIN_BAR_LENGTH, level * MAX_BAR_LENGTH);
  return `M${formatPoint(angle, INNER_RADIUS)}L${formatPoint(angle, INNER_RADIUS + length)}`;
}

function formatPoint(angle: number, radius: number): string {
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}
