import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column, Row } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';
import { RADII, SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { CoverArt } from '../CoverArt';

/** `detail` can be a sentence, such as the reason why a file cannot be played. */
const MAX_DETAIL_LINE_COUNT = 3;

interface TasteRowProps extends PropsWithChildren {
  kind: 'song' | 'artist';
  id: string;
  name: string;
  detail?: string;
}

/** A song or an artist, drawn from its stored name alone. `children` is its action. */
export function TasteRow({
  kind,
  id,
  name,
  detail,
  children,
}: TasteRowProps): ReactElement {
  const maxLineCount = useLayoutSize().hasLargeText ? 2 : 1;
  return (
    <Container $gap="md">
      <CoverArt
        songId={id}
        artUrl={null}
        size={SIZES.coverMedium}
        radius={kind === 'artist' ? RADII.round : RADII.control}
      />
      <Column $grow>
        <Body $weight="medium" numberOfLines={maxLineCount}>
          {name}
        </Body>
        {detail !== undefined && (
          <Caption numberOfLines={MAX_DETAIL_LINE_COUNT}>{detail}</Caption>
        )}
      </Column>
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${SIZES.coverMedium + SPACING.md}px;
  padding: ${SPACING.xs}px 0;
`;
