import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/themes';
import { Touchable } from './Touchable';

/** The frame of a chip, a tile or a segment. */
export const SelectableFrame = styled(Touchable)<{
  $isSelected: boolean;
  $unselectedBorder?: ColorName;
}>`
  align-items: center;
  justify-content: center;
  min-width: ${SIZES.touchTarget}px;
  min-height: ${SIZES.touchTarget}px;
  padding: ${SPACING.xs}px;
  border-width: ${SIZES.border}px;
  border-radius: ${RADII.control}px;
  border-color: ${({
    theme,
    $isSelected,
    $unselectedBorder = 'surfaceRaised',
  }) => theme.colors[$isSelected ? 'outline' : $unselectedBorder]};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accentSurface : 'transparent')};
`;
