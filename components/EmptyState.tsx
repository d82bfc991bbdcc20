import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Centered, Column } from '../theme/layout';
import { Body, Heading } from '../theme/text';
import { RADII, SIZES, SPACING } from '../theme/themes';
import { useLayoutSize } from '../theme/useLayoutSize';
import { Icon, type IconName } from './Icon';

export interface Explanation {
  /** An icon to show in a circle, or a drawing. */
  illustration: IconName | ReactElement;
  title: string;
  message: string;
}

export const NO_MATCHES_EXPLANATION: Explanation = {
  illustration: 'magnify',
  title: 'No matches',
  message: 'Check the spelling, or try fewer words.',
};

/** Explains an empty, failed or denied screen. `children` are the next steps. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<Explanation>): ReactElement {
  const { hasLargeText } = useLayoutSize();
  return (
    <Container $gap="xl">
      {!hasLargeText && <Illustration illustration={illustration} />}
      <Section $gap="sm">
        <Heading $align="center">{title}</Heading>
        <Body $align="center" $color="textSecondary">
          {message}
        </Body>
      </Section>
      {children && <Section $gap="sm">{children}</Section>}
    </Container>
  );
}

function Illustration({
  illustration,
}: Pick<Explanation, 'illustration'>): ReactElement {
  const { isShort } = useLayoutSize();
  if (typeof illustration !== 'string') {
    return illustration;
  }
  return (
    <IconCircle $size={isShort ? SIZES.coverLarge : SIZES.illustration}>
      <Icon
        name={illustration}
        color="accent"
        size={isShort ? SIZES.iconMedium : SIZES.iconLarge}
      />
    </IconCircle>
  );
}

const Container = styled(Centered)`
  padding: ${SPACING.lg}px;
`;

const Section = styled(Column)`
  width: 100%;
  max-width: ${SIZES.narrowBreakpoint}px;
`;

const IconCircle = styled.View<{ $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-width: ${SIZES.border}px;
  border-radius: ${RADII.round}px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.accentSurface};
`;
