import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard, ListRow } from '../../components/ListRow';
import { hasChosenArtists } from '../../domain/taste/UserTaste';
import { useStores } from '../../stores/StoresContext';

/** Leads to the artist picker until the user has picked an artist, imported a library or skipped it. */
export const TasteInvitation = memo(function TasteInvitationView({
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
    <ListCard>
      <ListRow
        icon="heart-outline"
        color="accent"
        label="Make it sound like you"
        detail="Pick a few artists you love"
        value=""
        onPress={onPress}
      />
    </ListCard>
  );
});
