import { useState, type ReactElement } from 'react';
import { CoverBackdrop } from '../../components/CoverBackdrop';
import { MiniPlayer } from '../../components/player/MiniPlayer';
import { Screen } from '../../components/Screen';
import { useToasts } from '../../components/useToasts';
import { NEEDS_CONNECTION_MESSAGE } from '../../model/errors';
import type { PublicPlaylist } from '../../model/playlist';
import type { RootNavigation } from '../../navigation/routes';
import { describeOutcome } from '../../screens/Export/exportText';
import { JobWatchers } from '../../screens/Export/JobWatchers';
import { BrandHeader } from '../../screens/SharedPlaylist/BrandHeader';
import { SharedPlaylistPage } from '../../screens/SharedPlaylist/SharedPlaylistPage';
import { useSaveSharedPlaylist } from '../../screens/SharedPlaylist/useSaveSharedPlaylist';
import { useSharedPlaylist } from '../../stores/sync/useSharedPlaylist';

interface LinkPageProps {
  shareId: string;
  /** Replaces this page with the whole app. Rejects when its script fails to load. */
  openApp(): Promise<RootNavigation>;
}

/** The browser's equivalent of SharedPlaylistScreen for a visitor who opens a share link. */
export function LinkPage({ shareId, openApp }: LinkPageProps): ReactElement {
  const { showToast } = useToasts();
  const firstTrack = useSharedPlaylist(shareId).data?.tracks[0];
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const savePlaylist = useSaveSharedPlaylist(signIn);

  /** A browser repeats a failed `import()` only after a reload. */
  function showLoadError(): void {
    showToast(NEEDS_CONNECTION_MESSAGE, {
      label: 'Reload',
      onPress: () => window.location.reload(),
    });
  }

  function openScreen(navigate: (navigation: RootNavigation) => void): void {
    openApp().then(navigate, showLoadError);
  }

  function openBuild(): void {
    openScreen(navigation =>
      navigation.navigate('Tabs', { screen: 'Build' }, { pop: true }),
    );
  }

  function openListen(): void {
    openScreen(navigation => navigation.navigate('Listen'));
  }

  function openPlaylist(playlistId: string): void {
    openScreen(navigation =>
      navigation.navigate('PlaylistDetail', { playlistId }),
    );
  }

  /** Resolves when the visitor leaves Sign-in. */
  async function signIn(): Promise<void> {
    const navigation = await openApp();
    navigation.navigate('SignIn', { purpose: 'save' });
    await new Promise<void>(resolve => {
      const unsubscribe = navigation.addListener('state', () => {
        if (navigation.getCurrentRoute()?.name !== 'SignIn') {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  async function openExportSheet(playlist: PublicPlaylist): Promise<void> {
    const { ExportSheet } = await import('../../screens/Export/ExportSheet');
    setSheet(
      <ExportSheet playlist={playlist} onClose={() => setSheet(null)} />,
    );
  }

  return (
    <Screen
      hasTwoColumns
      isScrollable={false}
      backdrop={<CoverBackdrop track={firstTrack} />}
      header={<BrandHeader onBuild={openBuild} />}
    >
      <SharedPlaylistPage
        shareId={shareId}
        onBuild={openBuild}
        onExport={playlist => openExportSheet(playlist).catch(showLoadError)}
        onSave={playlist => savePlaylist(playlist).catch(showLoadError)}
        onOpenSaved={openPlaylist}
      />
      <MiniPlayer onOpen={openListen} />
      <JobWatchers
        onJobEnd={(job, { title }) => showToast(describeOutcome(job, title))}
      />
      {sheet}
    </Screen>
  );
}
