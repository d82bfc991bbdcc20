import CommunitySlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { clampNumber } from '../domain/math/clampNumber';
import { useServices } from '../services/ServicesContext';
import { Row } from '../theme/layout';
import { Footnote } from '../theme/text';
import { SIZES } from '../theme/themes';

const STEP_COUNT_BY_KEY: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

/** With more steps, their haptics would merge into a vibration, so only `min` and `max` play one. */
const MAX_HAPTIC_STEP_COUNT = 40;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface KeyEvent {
  nativeEvent: { key: string };
  preventDefault(): void;
}

interface SliderProps {
  /** Read by screen readers, as is `valueText`. */
  label: string;
  valueText: string;
  /** `value`, `min`, `max` and `step` are integers, which the native accessibility APIs require. */
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  /** Called when a drag ends, and after each key press or accessibility action. */
  onChangeEnd?(value: number): void;
  /** Spread evenly below the track. */
  scaleLabels?: string[];
}

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step = 1,
  onChange,
  onChangeEnd,
  scaleLabels,
}: SliderProps): ReactElement {
  const { playHaptic } = useServices();
  const { colors, isDark } = useTheme();
  // The community slider ignores a `value` of 0, so its range is shifted to start at `step`.
  const offset = step - min;

  function dragToValue(nextValue: number): void {
    const hasFewSteps = (max - min) / step <= MAX_HAPTIC_STEP_COUNT;
    const isAtLimit = nextValue === min || nextValue === max;
    if (nextValue !== value && (hasFewSteps || isAtLimit)) {
      playHaptic?.('selection');
    }
    onChange(nextValue);
  }

  function moveBySteps(stepCount: number): void {
    const nextValue = clampNumber(value + stepCount * step, min, max);
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  // react-native-web delivers onKeyDown, which React Native's View types do not declare.
  const keyboardProps = {
    onKeyDown(event: KeyEvent): void {
      const stepCount = STEP_COUNT_BY_KEY[event.nativeEvent.key];
      if (stepCount) {
        event.preventDefault();
        moveBySteps(stepCount);
      }
    },
  };

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that lets VoiceOver adjust the value.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event =>
        moveBySteps(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...keyboardProps}
    >
      <View aria-hidden>
        <Track
          tapToSeek
          value={value + offset}
          minimumValue={min + offset}
          maximumValue={max + offset}
          step={step}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.surfaceRaised}
          thumbTintColor={isDark ? colors.textPrimary : colors.accent}
          onValueChange={shiftedValue =>
            dragToValue(Math.round(shiftedValue) - offset)
          }
          onSlidingComplete={shiftedValue =>
            onChangeEnd?.(Math.round(shiftedValue) - offset)
          }
        />
        {scaleLabels && (
          <Scale $justify="space-between">
            {scaleLabels.map(scaleLabel => (
              <Footnote key={scaleLabel}>{scaleLabel}</Footnote>
            ))}
          </Scale>
        )}
      </View>
    </View>
  );
}

const Track = styled(CommunitySlider)`
  height: ${SIZES.touchTarget}px;
`;

const Scale = styled(Row)`
  margin-top: -${SIZES.progressBar}px;
`;
