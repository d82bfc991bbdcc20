import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { TextButton } from '../../components/TextButton';
import { hasChosenArtists } from '../../domain/taste/UserTaste';
import { useStores } from '../../stores/StoresContext';
import { SPACING } from '../../theme/themes';

/** Leads to the artist picker until the user has picked an artist, imported a library or skipped it. */
export function TasteInvitation({
  onPress,
}: {
  onPress(): void;
}): ReactElement | null {
  const { build, taste } = useStores();
  const hasArtists = useStore(taste, hasChosenArtists);
  const isDismissed = useStore(
    build,
    state => state.settings.isTasteInvitationDismissed,
  );
  if (hasArtists || isDismissed) {
    return null;
  }
  return (
    <Container>
      <TextButton
        icon="heart-outline"
        label="Make it sound like you"
        onPress={onPress}
      />
    </Container>
  );
}

/** The button's touch target already leaves space around its label. */
const Container = styled.View`
  margin: -${SPACING.md}px 0 -${SPACING.sm}px;
`;
