import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import type {
  CameraPosition,
  CameraViewProps,
} from '../../services/CameraView';
import { useServices } from '../../services/ServicesContext';
import { RADII, SPACING } from '../../theme/themes';

/** The framing guide, in a square of 100 units: a golfer's outline with room above for the hands. */
const GUIDE = {
  viewBox: '0 0 100 100',
  outline:
    'M45 31a7.5 7.5 0 1 1 10 0q8 1 8.5 8l-1 18l4 38h-13l-3.5 -26l-3.5 26h-13l4 -38l-1 -18q.5 -7 8.5 -8z',
  strokeWidth: 0.7,
  shadowWidth: 1.4,
  dashes: [2, 2.5],
};

interface CameraStageProps extends PropsWithChildren {
  isActive: boolean;
  maxSize: number;
  onEvent: CameraViewProps['onEvent'];
}

/** The camera's preview with the framing guide, below `children`. */
export function CameraStage({
  isActive,
  maxSize,
  onEvent,
  children,
}: CameraStageProps): ReactElement {
  const { colors } = useTheme();
  const { CameraView } = useServices();
  const [position, setPosition] = useState<CameraPosition>('front');
  const otherPosition = position === 'front' ? 'back' : 'front';
  return (
    <Frame $maxSize={maxSize}>
      {isActive && <CameraView position={position} onEvent={onEvent} />}
      <Svg aria-hidden viewBox={GUIDE.viewBox} style={StyleSheet.absoluteFill}>
        <G
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={GUIDE.dashes}
        >
          <Path
            d={GUIDE.outline}
            stroke={colors.scrim}
            strokeWidth={GUIDE.shadowWidth}
          />
          <Path
            d={GUIDE.outline}
            stroke={colors.onScrim}
            strokeWidth={GUIDE.strokeWidth}
          />
        </G>
      </Svg>
      <Overlay>{children}</Overlay>
      <SwitchFrame>
        <IconButton
          icon="camera-flip-outline"
          color="onScrim"
          label={`Use the ${otherPosition} camera`}
          onPress={() => setPosition(otherPosition)}
        />
      </SwitchFrame>
    </Frame>
  );
}

const Frame = styled.View<{ $maxSize: number }>`
  width: 100%;
  max-width: ${({ $maxSize }) => $maxSize}px;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Overlay = styled.View`
  position: absolute;
  bottom: ${SPACING.sm}px;
  left: ${SPACING.sm}px;
`;

const SwitchFrame = styled.View`
  position: absolute;
  top: ${SPACING.sm}px;
  right: ${SPACING.sm}px;
  border-radius: ${RADII.round}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;
