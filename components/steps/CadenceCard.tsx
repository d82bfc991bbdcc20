import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card, Column } from '../../theme/layout';
import { Body, Numeral } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { Icon } from '../Icon';

interface CadenceCardProps extends PropsWithChildren {
  /** Null while there are no steps. */
  cadenceSpm: number | null;
  caption: string;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** A cadence that can be read at arm's length, above its details. */
export function CadenceCard({
  cadenceSpm,
  caption,
  grow,
  children,
}: CadenceCardProps): ReactElement {
  const { isShort, isWide } = useLayoutSize();
  const roundedSpm = cadenceSpm && Math.round(cadenceSpm);
  return (
    <Frame
      $background="accentSurface"
      $padding={isShort ? 'md' : 'lg'}
      $gap="md"
      $justify="center"
      $grow={grow && isWide}
      $isFlexible={grow}
    >
      <Column
        accessible
        $align="center"
        role="group"
        aria-label={roundedSpm === null ? caption : `${roundedSpm} ${caption}`}
      >
        {roundedSpm === null ? (
          <Icon name="run" color="accent" size={SIZES.iconLarge} />
        ) : (
          <Cadence $size={isShort ? 'result' : 'live'} $color="accent">
            {roundedSpm}
          </Cadence>
        )}
        <Body $align="center" $color="textSecondary">
          {caption}
        </Body>
      </Column>
      {children}
    </Frame>
  );
}

const Frame = styled(Card)<{ $isFlexible?: boolean }>`
  flex-grow: ${({ $isFlexible }) => ($isFlexible ? 1 : 0)};
`;

/** The font leaves space above and below its digits. */
const Cadence = styled(Numeral)`
  margin: -${SPACING.lg}px 0 -${SPACING.sm}px;
`;
