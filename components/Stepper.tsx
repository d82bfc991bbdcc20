import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { clampNumber } from '../domain/math/clampNumber';
import { useServices } from '../services/ServicesContext';
import type { ColorName } from '../theme/colors';
import { Row } from '../theme/layout';
import { Numeral } from '../theme/text';
import { RADII, SIZES, type NUMERAL_SIZES } from '../theme/themes';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

interface StepperProps {
  /** Read by screen readers: "Increase {label}". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  /** Replaces the bare number. */
  valueText?: string;
  color?: ColorName;
  size?: keyof typeof NUMERAL_SIZES;
}

/** A number between minus and plus buttons, which repeat while held. */
export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  valueText = String(value),
  color = 'accent',
  size = 'large',
}: StepperProps): ReactElement {
  const { playHaptic } = useServices();

  function changeValue(difference: number): void {
    playHaptic?.('selection');
    onChange(clampNumber(value + difference, min, max));
  }

  return (
    <Row role="group" aria-label={label} $gap="xs" $justify="space-between">
      <RepeatButton
        icon="minus"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onStep={() => changeValue(-1)}
      />
      <Value
        aria-live="polite"
        numberOfLines={1}
        adjustsFontSizeToFit
        $size={size}
        $color={color}
        $align="center"
      >
        {valueText}
      </Value>
      <RepeatButton
        icon="plus"
        label={`Increase ${label}`}
        disabled={value >= max}
        onStep={() => changeValue(1)}
      />
    </Row>
  );
}

interface RepeatButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  disabled: boolean;
  onStep(): void;
}

function RepeatButton({
  icon,
  label,
  disabled,
  onStep,
}: RepeatButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A button that becomes disabled while held receives no onPressOut.
  if (isHeld && disabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <StepButton
      aria-label={label}
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    >
      <Icon name={icon} />
    </StepButton>
  );
}

const Value = styled(Numeral)`
  min-width: ${SIZES.button}px;
`;

const StepButton = styled(TouchTarget)`
  border-width: ${SIZES.border}px;
  border-radius: ${RADII.control}px;
  border-color: ${({ theme }) => theme.colors.outline};
`;
