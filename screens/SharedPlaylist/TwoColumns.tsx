import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../theme/layout';
import { SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a tablet, and one above the other on a phone. */
export function TwoColumns({ first, second }: TwoColumnsProps): ReactElement {
  const { isWide } = useLayoutSize();
  return (
    <Container $isWide={isWide}>
      <Column $gap="md" $grow={isWide}>
        {first}
      </Column>
      <Column $gap="md" $grow={isWide}>
        {second}
      </Column>
    </Container>
  );
}

const Container = styled.View<{ $isWide: boolean }>`
  flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
  gap: ${({ $isWide }) => ($isWide ? SPACING.xl : SPACING.md)}px;
`;
