import { useState, type ReactElement, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Centered } from '../../theme/layout';
import { Label, LARGE_TEXT_MAX_SCALE, Numeral } from '../../theme/text';
import { RADII } from '../../theme/themes';

const MIN_DIAMETER = 170;
const MAX_DIAMETER = 400;
const FACE_BORDER_WIDTH = 4;

/** Fractions of the diameter. */
const FACE_SCALE = 0.78;
const ICON_SCALE = 0.26;
const NUMERAL_SCALE = 0.36;
const NUMERAL_LINE_SCALE = 0.39;

/** The largest square that fits the free space. Its children are centred layers. */
export function Dial({
  children,
}: {
  children(diameter: number): ReactNode;
}): ReactElement {
  const [diameter, setDiameter] = useState(MIN_DIAMETER);

  function measureArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab has no size in a browser.
    if (layout.width > 0) {
      setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER));
    }
  }

  return (
    <Area onLayout={measureArea}>
      <Square $size={diameter}>{children(diameter)}</Square>
    </Area>
  );
}

export function DialIcon({
  name,
  diameter,
}: {
  name: IconName;
  diameter: number;
}): ReactElement {
  return <Icon name={name} color="accent" size={diameter * ICON_SCALE} />;
}

export function DialLabel({ children }: { children: string }): ReactElement {
  return (
    <Label
      $color="textSecondary"
      $weight="medium"
      $align="center"
      maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
    >
      {children}
    </Label>
  );
}

export const DialFace = styled.View`
  align-items: center;
  justify-content: center;
  width: ${FACE_SCALE * 100}%;
  height: ${FACE_SCALE * 100}%;
  border-width: ${FACE_BORDER_WIDTH}px;
  border-radius: ${RADII.round}px;
  border-color: ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme }) => theme.colors.accentSurface};
`;

/** Makes the whole dial, rings included, one button. */
export const DialButton = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 100%;
  border-radius: ${RADII.round}px;
`;

/** It scales with the dial instead of the font setting, so that it always fits the face. */
export const DialNumeral = styled(Numeral).attrs({ allowFontScaling: false })<{
  $diameter: number;
}>`
  color: ${({ theme }) => theme.colors.accent};
  font-size: ${({ $diameter }) => $diameter * NUMERAL_SCALE}px;
  line-height: ${({ $diameter }) => $diameter * NUMERAL_LINE_SCALE}px;
`;

const Area = styled(Centered)`
  min-height: ${MIN_DIAMETER}px;
`;

/** Positioned absolutely, so that its size does not change the area that it is measured from. */
const Square = styled.View<{ $size: number }>`
  position: absolute;
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
`;
