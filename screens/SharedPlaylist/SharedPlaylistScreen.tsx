import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { CoverBackdrop } from '../../components/CoverBackdrop';
import { MiniPlayer } from '../../components/player/MiniPlayer';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { PublicPlaylist } from '../../model/playlist';
import type { ScreenProps } from '../../navigation/routes';
import { useSharedPlaylist } from '../../stores/sync/useSharedPlaylist';
import { ExportSheet } from '../Export/ExportSheet';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';
import { BrandHeader } from './BrandHeader';
import { SharedPlaylistPage } from './SharedPlaylistPage';
import { useSaveSharedPlaylist } from './useSaveSharedPlaylist';

export function SharedPlaylistScreen({
  navigation,
  route,
}: ScreenProps<'SharedPlaylist'>): ReactElement {
  const { shareId } = route.params;
  const { title, tracks } = useSharedPlaylist(shareId).data ?? {};
  const [exportedPlaylist, setExportedPlaylist] =
    useState<PublicPlaylist | null>(null);
  const requireSignIn = useRequireSignIn();
  const savePlaylist = useSaveSharedPlaylist(() => requireSignIn('save'));
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  function openBuild(): void {
    navigation.popTo('Tabs', { screen: 'Build' });
  }

  return (
    <Screen
      hasTwoColumns
      isScrollable={false}
      backdrop={<CoverBackdrop track={tracks?.[0]} />}
      header={
        Platform.OS === 'web' ? (
          <BrandHeader onBuild={openBuild} />
        ) : (
          <StackHeader title="Shared playlist" />
        )
      }
    >
      <SharedPlaylistPage
        shareId={shareId}
        onBuild={openBuild}
        onExport={setExportedPlaylist}
        onSave={savePlaylist}
        onOpenSaved={playlistId =>
          navigation.navigate('PlaylistDetail', { playlistId })
        }
      />
      <MiniPlayer onOpen={() => navigation.navigate('Listen')} />
      {exportedPlaylist && (
        <ExportSheet
          playlist={exportedPlaylist}
          onClose={() => setExportedPlaylist(null)}
        />
      )}
    </Screen>
  );
}
