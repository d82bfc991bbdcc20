import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Row } from '../theme/layout';
import { Title } from '../theme/text';
import { SIZES, SPACING } from '../theme/themes';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  /** Continues the title, on the same line where it fits. */
  subtitle?: ReactNode;
}

/** The large title of a tab, with optional actions (`children`) at the other end. */
export function TabHeader({
  title,
  subtitle,
  children,
}: TabHeaderProps): ReactElement {
  return (
    <Container>
      <TitleRow $grow $wrap $align="baseline">
        <TabTitle>{title}</TabTitle>
        {subtitle}
      </TitleRow>
      {children}
    </Container>
  );
}

/** A title above a subtitle fits in the container's padding, so the header keeps its height. */
const TitleRow = styled(Row)`
  column-gap: ${SPACING.sm}px;
  margin: -${SPACING.xs}px 0;
`;

const TabTitle = styled(Title)`
  flex-shrink: 0;
`;

const Container = styled(Row)`
  min-height: ${SIZES.touchTarget + 2 * SPACING.sm}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px;
`;
