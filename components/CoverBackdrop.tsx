import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Track } from '../model/track';
import { createTint } from '../theme/createTint';
import { DURATIONS_MS } from '../theme/themes';
import { useCoverColor } from './useCoverColor';

/** The opacity of the background at equal distances. A linear fade would show an edge where it ends. */
const FADE_OPACITIES = [0, 0.06, 0.22, 0.44, 0.66, 0.84, 0.96, 1];

interface CoverBackdropProps {
  track?: Track | null;
  /** The part of the screen's height over which the colour fades out. */
  height?: `${number}%`;
}

/** A Screen's `backdrop`: a gradient from the colour of the track's cover to the background. */
export const CoverBackdrop = memo(function CoverBackdropView({
  track,
  height = '60%',
}: CoverBackdropProps): ReactElement {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  const coverColor = useCoverColor(track);
  return (
    <View aria-hidden style={styles.backdrop}>
      <FadingFill
        // Text changes colour at once with the theme, so its background must not fade.
        key={colors.background}
        color={coverColor ? createTint(coverColor, isDark) : colors.background}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x2="0%" y2={height}>
            {FADE_OPACITIES.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (FADE_OPACITIES.length - 1)}
                stopColor={colors.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

function FadingFill({ color }: { color: string }): ReactElement {
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(color, { duration: DURATIONS_MS.slow }),
  }));
  return (
    <Animated.View
      testID="cover-tint"
      style={[StyleSheet.absoluteFill, colorStyle]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
