import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Column } from '../theme/layout';
import { Body, Caption } from '../theme/text';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../theme/themes';
import { ListRowFrame } from './ListRow';

const THUMB_TRAVEL = SIZES.button - SIZES.icon - 2 * SPACING.xs;

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({
  label,
  detail,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: DURATIONS_MS.quick,
        }),
      },
    ],
  }));
  return (
    <ListRowFrame
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Column $grow>
        <Body $weight="medium">{label}</Body>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
      <Track $isOn={value}>
        <Animated.View style={thumbStyle}>
          <Thumb $isOn={value} />
        </Animated.View>
      </Track>
    </ListRowFrame>
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  align-items: flex-start;
  width: ${SIZES.button}px;
  padding: ${SPACING.xs}px;
  border-radius: ${RADII.round}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'accent' : 'surfaceRaised']};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: ${SIZES.icon}px;
  height: ${SIZES.icon}px;
  border-radius: ${RADII.round}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'onAccent' : 'textSecondary']};
`;
