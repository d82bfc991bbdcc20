import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { useMountProgress } from '../../components/useMountProgress';
import { calculateSwingDuration } from '../../domain/golf/swingTempo';
import { formatSeconds, formatSwingRatio } from '../../domain/golf/swingText';
import type { SwingSample } from '../../model/swing';
import type { ColorName } from '../../theme/colors';
import { Card, Column, Row } from '../../theme/layout';
import { Caption, Numeral } from '../../theme/text';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../../theme/themes';

const BAR_HEIGHT = 34;
/** Room for a time, however short the phase. */
const MIN_PHASE_WIDTH = 50;
const NUMBER_WIDTH = 12;
const RATIO_WIDTH = 54;
const BAR_ORIGIN = { transformOrigin: 'left' } as const;

const PHASES = [
  { field: 'backswingS', name: 'Backswing', color: 'accent' },
  { field: 'downswingS', name: 'Downswing', color: 'highlight' },
] as const;

/** One bar for each swing, as long as its time and split at the top. */
export function SwingBars({ swings }: { swings: SwingSample[] }): ReactElement {
  const longestDurationS = Math.max(...swings.map(calculateSwingDuration));
  const scale = useMountProgress(DURATIONS_MS.standard);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: scale.get() }],
  }));

  return (
    <Card $padding="md" $gap="md">
      <Row aria-hidden $gap="lg" $wrap>
        {PHASES.map(({ name, color }) => (
          <Row key={name} $gap="xs">
            <Swatch $color={color} />
            <Caption>{name}</Caption>
          </Row>
        ))}
      </Row>
      {swings.map((swing, index) => (
        <Row
          key={index}
          accessible
          role="img"
          aria-label={`Swing ${index + 1}: backswing ${formatSeconds(swing.backswingS)}, downswing ${formatSeconds(swing.downswingS)}, ratio ${formatSwingRatio(swing)}`}
          $gap="sm"
        >
          {swings.length > 1 && <SwingNumber>{index + 1}</SwingNumber>}
          <Column $grow>
            <Animated.View style={[BAR_ORIGIN, scaleStyle]}>
              <Bar $fraction={calculateSwingDuration(swing) / longestDurationS}>
                {PHASES.map(({ field, color }) => (
                  <Phase
                    key={field}
                    $color={color}
                    $durationMs={swing[field] * 1000}
                  >
                    <Caption
                      allowFontScaling={false}
                      numberOfLines={1}
                      $color="onAccent"
                      $weight="semiBold"
                    >
                      {formatSeconds(swing[field])}
                    </Caption>
                  </Phase>
                ))}
              </Bar>
            </Animated.View>
          </Column>
          <Ratio $size="small" $align="right">
            {formatSwingRatio(swing)}
          </Ratio>
        </Row>
      ))}
    </Card>
  );
}

const Swatch = styled.View<{ $color: ColorName }>`
  width: ${SPACING.sm}px;
  height: ${SPACING.sm}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const SwingNumber = styled(Caption)`
  min-width: ${NUMBER_WIDTH}px;
`;

const Ratio = styled(Numeral)`
  min-width: ${RATIO_WIDTH}px;
`;

const Bar = styled.View<{ $fraction: number }>`
  flex-direction: row;
  gap: ${SIZES.border}px;
  width: ${({ $fraction }) => $fraction * 100}%;
  min-width: ${2 * MIN_PHASE_WIDTH + SIZES.border}px;
  height: ${BAR_HEIGHT}px;
  overflow: hidden;
  border-radius: ${RADII.control}px;
`;

const Phase = styled.View<{ $color: ColorName; $durationMs: number }>`
  flex: ${({ $durationMs }) => Math.round($durationMs)};
  align-items: center;
  justify-content: center;
  min-width: ${MIN_PHASE_WIDTH}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
