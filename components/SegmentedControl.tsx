import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Caption, LARGE_TEXT_MAX_SCALE } from '../theme/text';
import { RADII, SIZES, SPACING } from '../theme/themes';
import { useLayoutSize } from '../theme/useLayoutSize';
import { Icon, type IconName } from './Icon';
import { SelectableFrame } from './SelectableFrame';

/** The segments' minimum widths add up to this part of the control, which evens out short labels. */
const TOTAL_MIN_WIDTH_PCT = 75;

export interface SegmentedOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly SegmentedOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { isNarrow } = useLayoutSize();
  return (
    <Group role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            $isSelected={isSelected}
            $unselectedBorder="surface"
            $segmentCount={options.length}
            onPress={() => onChange(option.value)}
          >
            {option.icon && !isNarrow && (
              <Icon name={option.icon} color={color} size={SIZES.iconSmall} />
            )}
            <Caption
              $color={color}
              $weight="semiBold"
              maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            >
              {option.label}
            </Caption>
          </Segment>
        );
      })}
    </Group>
  );
}

const Group = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  padding: ${SIZES.border}px;
  border-radius: ${RADII.control + SIZES.border}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A segment is never narrower than its label: the group wraps before a word breaks. */
const Segment = styled(SelectableFrame)<{ $segmentCount: number }>`
  flex-direction: row;
  flex-grow: 1;
  gap: ${SPACING.xs}px;
  min-width: ${({ $segmentCount }) => TOTAL_MIN_WIDTH_PCT / $segmentCount}%;
  max-width: 100%;
`;
