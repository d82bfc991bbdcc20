import styled, { css } from 'styled-components/native';
import type { ColorName } from './colors';
import { getFontFamily } from './getFontFamily';
import { FONT_SIZES, NUMERAL_SIZES, type FONTS } from './themes';

/** Titles and numerals are already large, so they grow less than body text does. */
export const LARGE_TEXT_MAX_SCALE = 1.3;

/** Keeps a heading smaller than a title at every font scale. */
const HEADING_MAX_SCALE = 1.65;

interface TextStyleProps {
  $color?: ColorName;
  $align?: 'left' | 'center' | 'right';
  $weight?: keyof typeof FONTS;
  /** Takes the free space of a row. */
  $grow?: boolean;
}

function createTextStyle(
  fontSize: number,
  weight: keyof typeof FONTS,
  color: ColorName,
): ReturnType<typeof css<TextStyleProps>> {
  return css<TextStyleProps>`
    min-width: 0px;
    font-size: ${fontSize}px;
    font-family: '${({ $weight = weight }) => getFontFamily($weight)}';
    color: ${({ theme, $color = color }) => theme.colors[$color]};
    ${({ $align }) => $align && `text-align: ${$align};`}
    ${({ $grow }) => ($grow ? 'flex: 1;' : 'flex-shrink: 1;')}
  `;
}

export const Title = styled.Text.attrs({
  role: 'heading',
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
})<TextStyleProps>`
  ${createTextStyle(FONT_SIZES.title, 'semiBold', 'textPrimary')}
`;

export const Heading = styled.Text.attrs({
  role: 'heading',
  maxFontSizeMultiplier: HEADING_MAX_SCALE,
})<TextStyleProps>`
  ${createTextStyle(FONT_SIZES.heading, 'semiBold', 'textPrimary')}
`;

/** The text of buttons and the names of sections. */
export const Label = styled.Text<TextStyleProps>`
  ${createTextStyle(FONT_SIZES.button, 'semiBold', 'textPrimary')}
`;

export const Body = styled.Text<TextStyleProps>`
  ${createTextStyle(FONT_SIZES.body, 'regular', 'textPrimary')}
`;

export const Caption = styled.Text<TextStyleProps>`
  ${createTextStyle(FONT_SIZES.caption, 'regular', 'textSecondary')}
`;

/** Units, tags and chart axes. */
export const Footnote = styled.Text<TextStyleProps>`
  ${createTextStyle(FONT_SIZES.footnote, 'medium', 'textSecondary')}
`;

export const Numeral = styled.Text.attrs({
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
})<TextStyleProps & { $size?: keyof typeof NUMERAL_SIZES }>`
  ${({ $size = 'medium' }) => createTextStyle(NUMERAL_SIZES[$size], 'numeral', 'textPrimary')}
`;
