import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Column, Row } from '../theme/layout';
import {
  DURATIONS_MS,
  FONT_SIZES,
  OPACITIES,
  RADII,
  SIZES,
} from '../theme/themes';

interface SkeletonProps extends PropsWithChildren {
  /** Read by screen readers, for example "Loading songs". */
  label: string;
}

/** Pulses the SkeletonBlocks in it while content loads. */
export function Skeleton({ label, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(
    () =>
      opacity.set(
        withRepeat(
          withTiming(OPACITIES.disabled, { duration: DURATIONS_MS.pulse }),
          -1,
          true,
        ),
      ),
    [opacity],
  );
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={style}
    >
      {children}
    </Animated.View>
  );
}

/** The skeleton of a list whose rows have a cover and two lines. */
export function SkeletonRows({
  label,
  rowCount = 6,
}: {
  label: string;
  rowCount?: number;
}): ReactElement {
  return (
    <Skeleton label={label}>
      <Column $gap="md">
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} $gap="md">
            <SkeletonBlock
              $width={SIZES.coverMedium}
              $height={SIZES.coverMedium}
            />
            <Column $grow $gap="sm">
              <SkeletonBlock
                $width={index % 2 ? '50%' : '70%'}
                $height={FONT_SIZES.body}
              />
              <SkeletonBlock $width="35%" $height={FONT_SIZES.footnote} />
            </Column>
          </Row>
        ))}
      </Column>
    </Skeleton>
  );
}

export const SkeletonBlock = styled.View<{
  $width?: number | `${number}%`;
  $height: number;
}>`
  width: ${({ $width = '100%' }) => (typeof $width === 'number' ? `${$width}px` : $width)};
  height: ${({ $height }) => $height}px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
