import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { Card, Column, Divider } from '../theme/layout';
import { Body, Caption } from '../theme/text';
import { SIZES, SPACING } from '../theme/themes';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** A second line below the label. */
  detail?: string;
  /** The current setting. */
  value?: string;
  /** Marks a row that opens a screen or a sheet. It defaults to true with a `value`. */
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  color?: ColorName;
  disabled?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  detail,
  value,
  hasChevron = value !== undefined,
  isSelected,
  color,
  disabled,
}: ListRowProps): ReactElement {
  const isRadio = isSelected !== undefined;
  return (
    <ListRowFrame
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
      <Column $grow>
        <LabelLine>
          <Body $weight="medium" $color={color}>
            {label}
          </Body>
          {value !== undefined && <Caption>{value}</Caption>}
        </LabelLine>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
      {isRadio && (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      )}
    </ListRowFrame>
  );
}

/** Puts a divider between its children. */
export function DividedList({ children }: PropsWithChildren): ReactElement {
  return (
    <Column>
      {(Children.toArray(children) as ReactElement[]).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Column>
  );
}

/** A divided list in a card. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <ListPanel>
      <DividedList>{children}</DividedList>
    </ListPanel>
  );
}

export const ListRowFrame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.md}px;
  min-height: ${SIZES.listRow}px;
  padding: ${SPACING.sm}px 0;
`;

const LabelLine = styled.View`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${SPACING.sm}px;
`;

/** A card for rows that have their own vertical padding. */
export const ListPanel = styled(Card)`
  padding: 0 ${SPACING.md}px;
`;
