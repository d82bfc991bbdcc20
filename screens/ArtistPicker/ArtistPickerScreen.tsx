import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { useToasts } from '../../components/useToasts';
import { formatCount } from '../../domain/format/numbers';
import { listRatedItems } from '../../domain/taste/UserTaste';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { Column } from '../../theme/layout';
import { Caption, Title } from '../../theme/text';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { useDraftGeneration } from '../Build/useDraftGeneration';
import { ArtistBrowser } from './ArtistBrowser';

/** Opened from the invitation on Build, it ends by generating the playlist that is set up there. */
export function ArtistPickerScreen({
  navigation,
  route,
}: ScreenProps<'ArtistPicker'>): ReactElement {
  const { showToast } = useToasts();
  const { build, taste } = useStores();
  const { hasLargeText, isShort } = useLayoutSize();
  const isFromBuild = route.params?.from === 'build';
  const target = useStore(build, state => (isFromBuild ? state.target : null));
  const pickedCount = useStore(
    taste,
    state => listRatedItems(state.artistRatings, 'liked').length,
  );
  const generation = useDraftGeneration({ replacesScreen: true });

  function dismissInvitation(): void {
    build.getState().updateSettings({ isTasteInvitationDismissed: true });
    navigation.goBack();
    showToast('You can pick artists later in Profile');
  }

  const importButton = (
    <TextButton
      icon="tray-arrow-down"
      label={hasLargeText ? 'Bring your library' : 'Or bring your own library'}
      onPress={() => navigation.replace('LibraryImport')}
    />
  );
  const mainButton = target ? (
    <Button
      variant="primary"
      label={
        pickedCount > 0
          ? `Generate with ${formatCount(pickedCount, 'artist')}`
          : 'Pick an artist'
      }
      disabled={pickedCount === 0}
      isLoading={generation.isPending}
      onPress={() => generation.mutate(target)}
    />
  ) : (
    <Button variant="primary" label="Done" onPress={navigation.goBack} />
  );

  return (
    <Screen
      header={
        <StackHeader dismissal="close">
          {isFromBuild && pickedCount === 0 && (
            <TextButton label="Skip" onPress={dismissInvitation} />
          )}
        </StackHeader>
      }
      footer={
        <>
          <ErrorNotice error={generation.error} />
          {!isShort && importButton}
          {mainButton}
        </>
      }
    >
      <Column $align="flex-start">
        <Title>What do you listen to?</Title>
        <Caption>Pick three or more. We’ll find more like them.</Caption>
        {isShort && importButton}
      </Column>
      <ArtistBrowser />
    </Screen>
  );
}
