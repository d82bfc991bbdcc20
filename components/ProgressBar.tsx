import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { DURATIONS_MS, RADII, SIZES } from '../theme/themes';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  fraction,
  color = 'accent',
  height = SIZES.progressBar,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: DURATIONS_MS.quick }),
  }));
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Animated.View
        style={[
          { height, borderRadius: RADII.tag, backgroundColor: colors[color] },
          widthStyle,
        ]}
      />
    </Track>
  );
}

const Track = styled.View`
  align-self: stretch;
  border-radius: ${RADII.tag}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
