import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../theme/layout';
import { Title } from '../theme/text';
import { SIZES, SPACING } from '../theme/themes';

/** The large title of a tab, with optional actions (`children`) at the other end. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Container>
      <Title $grow>{title}</Title>
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${SIZES.touchTarget + 2 * SPACING.sm}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px;
`;
