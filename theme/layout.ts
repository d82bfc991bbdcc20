import type { FlexStyle } from 'react-native';
import styled, { css } from 'styled-components/native';
import type { ColorName } from './colors';
import { RADII, SIZES, SPACING, type SpacingName } from './themes';

interface FlexProps {
  $gap?: SpacingName;
  $align?: FlexStyle['alignItems'];
  $justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  $grow?: boolean;
}

const flexStyle = css<FlexProps>`
  ${({ $gap }) => $gap && `gap: ${SPACING[$gap]}px;`}
  ${({ $align }) => $align && `align-items: ${$align};`}
  ${({ $justify }) => $justify && `justify-content: ${$justify};`}
  ${({ $grow }) => $grow && 'flex: 1;'}
`;

export const Column = styled.View<FlexProps>`
  ${flexStyle}
`;

export const Row = styled.View<FlexProps & { $wrap?: boolean }>`
  flex-direction: row;
  align-items: center;
  ${({ $wrap }) => $wrap && 'flex-wrap: wrap;'}
  ${flexStyle}
`;

export const Card = styled.View<
  FlexProps & { $background?: ColorName; $padding?: SpacingName }
>`
  padding: ${({ $padding = 'lg' }) => SPACING[$padding]}px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme, $background = 'surface' }) => theme.colors[$background]};
  ${flexStyle}
`;

/** Centres its content in the free height of a scrolling screen, and never shrinks below it. */
export const Centered = styled.View<FlexProps>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  ${flexStyle}
`;

export const Divider = styled.View`
  height: ${SIZES.hairline}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

/** The side margins of content in a Screen that is not scrollable. */
export const Gutter = styled(Column)`
  padding: 0 ${SPACING.lg}px;
`;
