import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../theme/layout';
import { SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';

/** Puts `picture` above the controls, or beside them in a wide window. */
export function PanelLayout({
  picture,
  children,
}: PropsWithChildren<{ picture: ReactElement }>): ReactElement {
  const { isNarrow, isWide } = useLayoutSize();
  return (
    <Container $isWide={isWide}>
      {picture}
      <Column $gap={isNarrow ? 'sm' : 'md'} $grow={isWide} $justify="center">
        {children}
      </Column>
    </Container>
  );
}

const Container = styled.View<{ $isWide: boolean }>`
  flex-grow: 1;
  flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
  gap: ${({ $isWide }) => ($isWide ? 2 * SPACING.xl : SPACING.md)}px;
`;
