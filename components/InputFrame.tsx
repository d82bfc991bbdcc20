import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { getFontFamily } from '../theme/getFontFamily';
import { Row } from '../theme/layout';
import { LARGE_TEXT_MAX_SCALE } from '../theme/text';
import {
  FONT_SIZES,
  NUMERAL_SIZES,
  RADII,
  SIZES,
  SPACING,
} from '../theme/themes';
import { SheetOpeningContext } from './sheetState';

interface InputFrameProps extends TextInputProps {
  hasError?: boolean;
  isNumeral?: boolean;
  header?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input in a panel whose border shows focus and errors. The fields are built on it. */
export function InputFrame({
  hasError,
  isNumeral = false,
  header,
  leading,
  trailing,
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}: InputFrameProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? 'outline' : 'surfaceRaised';
  const inputRef = useRef<TextInput>(null);
  const isSheetOpening = useContext(SheetOpeningContext);
  // A keyboard that opens during a sheet's presentation disturbs the sheet's layout.
  useEffect(() => {
    if (autoFocus && !isSheetOpening) {
      inputRef.current?.focus();
    }
  }, [autoFocus, isSheetOpening]);
  return (
    <Frame $borderColor={hasError ? 'error' : borderColor}>
      {header}
      <Row $gap="sm">
        {leading}
        <Input
          ref={inputRef}
          $isNumeral={isNumeral}
          maxFontSizeMultiplier={isNumeral ? LARGE_TEXT_MAX_SCALE : undefined}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.outline}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </Row>
    </Frame>
  );
}

const Frame = styled.View<{ $borderColor: ColorName }>`
  padding: 0 ${SPACING.md}px;
  border-width: ${SIZES.border}px;
  border-radius: ${RADII.card}px;
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Input = styled.TextInput<{ $isNumeral: boolean }>`
  flex: 1;
  min-width: 0px;
  min-height: ${SIZES.button - 2 * SIZES.border}px;
  padding: 0;
  color: ${({ theme }) => theme.colors.textPrimary};
  font-family: '${({ $isNumeral }) => getFontFamily($isNumeral ? 'numeral' : 'regular')}';
  font-size: ${({ $isNumeral }) => ($isNumeral ? NUMERAL_SIZES.medium : FONT_SIZES.body)}px;
`;
