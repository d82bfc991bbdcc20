import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { SIGN_IN_CODE_LENGTH } from '../../model/auth';
import type { ColorName } from '../../theme/colors';
import { Column, Row } from '../../theme/layout';
import { Numeral } from '../../theme/text';
import { FONT_SIZES, RADII, SIZES, SPACING } from '../../theme/themes';

/** iOS sends no touches, and offers no Paste, to a view whose opacity is 0.01 or less. */
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One transparent input above a box for each digit, so that autofill and paste work. */
export function CodeInput({
  code,
  hasError,
  onChange,
}: CodeInputProps): ReactElement {
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  /** Digits that do not fit after `code` start a new code, so that a paste replaces a rejected one. */
  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    const isAppended =
      digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(code);
    const startIndex = isAppended ? code.length : 0;
    onChange(digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH));
  }

  function getBorderColor(index: number): ColorName {
    if (hasError) {
      return 'error';
    }
    return isFocused && index === Math.min(code.length, SIGN_IN_CODE_LENGTH - 1)
      ? 'accent'
      : 'surfaceRaised';
  }

  return (
    <Column>
      <Row aria-hidden $gap="sm">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <DigitBox key={index} $borderColor={getBorderColor(index)}>
            <Numeral>{code[index]}</Numeral>
          </DigitBox>
        ))}
      </Row>
      <TransparentInput
        autoFocus
        caretHidden
        aria-label="Six-digit code"
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
        value={code}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </Column>
  );
}

const DigitBox = styled.View<{ $borderColor: ColorName }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  height: ${SIZES.listRow + SPACING.sm}px;
  border-width: ${SIZES.border}px;
  border-radius: ${RADII.control}px;
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const TransparentInput = styled.TextInput`
  opacity: ${INPUT_OPACITY};
  color: transparent;
  font-size: ${FONT_SIZES.body}px;
`;
