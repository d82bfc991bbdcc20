import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { BottomBar } from '../../components/BottomBar';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/StoresContext';
import { Caption, LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';

/** Offers to open the link in the installed app. The mini player replaces it. */
export function AppBanner({
  shareId,
}: {
  shareId: string;
}): ReactElement | null {
  const { openInApp } = useServices().shareService;
  const hasMiniPlayer = useStore(
    useStores().player.listen,
    state => state.item !== null,
  );
  if (!openInApp || hasMiniPlayer) {
    return null;
  }
  return (
    <Container>
      <Caption maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        Have Instep?
      </Caption>
      <TextButton
        icon="cellphone"
        label="Open in the app"
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
        onPress={() => openInApp(`s/${encodeURIComponent(shareId)}`)}
      />
    </Container>
  );
}

const Container = styled(BottomBar)`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${SPACING.sm}px;
  padding: ${SPACING.xs}px ${SPACING.lg}px;
  border-top-width: ${SIZES.hairline}px;
  border-top-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
