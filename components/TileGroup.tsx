import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Row } from '../theme/layout';
import { Caption, Footnote } from '../theme/text';
import { useLayoutSize } from '../theme/useLayoutSize';
import { SelectableFrame } from './SelectableFrame';

export interface TileOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  disabled?: boolean;
  /** Draws a picture above the label. */
  renderGlyph?(color: ColorName): ReactNode;
}

interface TileGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly TileOption<Value>[];
  /** No tile is selected when none has this value. */
  value: Value | null;
  onChange(value: Value): void;
}

/** A row of outlined tiles of which at most one is selected. */
export function TileGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: TileGroupProps<Value>): ReactElement {
  const { isNarrow } = useLayoutSize();
  return (
    <Row role="radiogroup" aria-label={label} $gap="sm" $align="stretch" $wrap>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tile
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            $isSelected={isSelected}
            $hasEqualWidth={!isNarrow}
            onPress={() => onChange(option.value)}
          >
            {option.renderGlyph?.(isSelected ? 'accent' : 'textSecondary')}
            <Caption
              $color={isSelected ? 'accent' : 'textPrimary'}
              $weight="semiBold"
              $align="center"
            >
              {option.label}
            </Caption>
            {option.detail !== undefined && (
              <Footnote $align="center">{option.detail}</Footnote>
            )}
          </Tile>
        );
      })}
    </Row>
  );
}

const Tile = styled(SelectableFrame)<{ $hasEqualWidth: boolean }>`
  ${({ $hasEqualWidth }) => ($hasEqualWidth ? 'flex: 1;' : 'flex-grow: 1;')}
`;
