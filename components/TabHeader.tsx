import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../theme/layout';
import { Body, LARGE_TEXT_MAX_SCALE, Title } from '../theme/text';
import { SIZES, SPACING } from '../theme/themes';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  /** Continues the title, on the same line. */
  subtitle?: string;
}

/** The large title of a tab, with optional actions (`children`) at the other end. */
export function TabHeader({
  title,
  subtitle,
  children,
}: TabHeaderProps): ReactElement {
  return (
    <Container>
      <Row $grow $gap="sm" $align="baseline">
        <TabTitle>{title}</TabTitle>
        {subtitle !== undefined && (
          <Body
            $color="textSecondary"
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          >
            {subtitle}
          </Body>
        )}
      </Row>
      {children}
    </Container>
  );
}

const TabTitle = styled(Title)`
  flex-shrink: 0;
`;

const Container = styled(Row)`
  min-height: ${SIZES.touchTarget + 2 * SPACING.sm}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px;
`;
