import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { MiniPlayer } from '../../components/player/MiniPlayer';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useSharedPlaylist } from '../../stores/sync/useSharedPlaylist';
import { BrandHeader } from './BrandHeader';
import { SharedPlaylistPage } from './SharedPlaylistPage';

export function SharedPlaylistScreen({
  navigation,
  route,
}: ScreenProps<'SharedPlaylist'>): ReactElement {
  const { shareId } = route.params;
  const title = useSharedPlaylist(shareId).data?.title;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  function openBuild(): void {
    navigation.popTo('Tabs', { screen: 'Build' });
  }

  return (
    <Screen
      hasTwoColumns
      isScrollable={false}
      header={
        Platform.OS === 'web' ? (
          <BrandHeader onBuild={openBuild} />
        ) : (
          <StackHeader title="Shared playlist" />
        )
      }
    >
      <SharedPlaylistPage shareId={shareId} onBuild={openBuild} />
      <MiniPlayer onOpen={() => navigation.navigate('Listen')} />
    </Screen>
  );
}
