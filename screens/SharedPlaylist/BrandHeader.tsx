import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Logo } from '../../components/Logo';
import { TextButton } from '../../components/TextButton';
import { Row } from '../../theme/layout';
import { Heading, LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';

/** Introduces the app to a visitor who arrives from a link. */
export function BrandHeader({ onBuild }: { onBuild(): void }): ReactElement {
  return (
    <Container $wrap $gap="md" $justify="space-between">
      <Row $gap="sm">
        <Logo size={SIZES.icon + SPACING.sm} />
        <Heading maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>Instep</Heading>
      </Row>
      <TextButton
        label="Build your own"
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
        onPress={onBuild}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${SPACING.sm}px ${SPACING.lg}px;
`;
