import { useState, type ReactElement } from 'react';
import { MiniPlayer } from '../../components/player/MiniPlayer';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/ToastHost';
import { NEEDS_CONNECTION_MESSAGE } from '../../model/errors';
import type { PublicPlaylist } from '../../model/playlist';
import type { RootNavigation } from '../../navigation/routes';
import { BrandHeader } from '../../screens/SharedPlaylist/BrandHeader';
import { SharedPlaylistPage } from '../../screens/SharedPlaylist/SharedPlaylistPage';

interface LinkPageProps {
  shareId: string;
  /** Replaces this page with the whole app. Rejects when its script fails to load. */
  openApp(onReady: (navigation: RootNavigation) => void): Promise<void>;
}

/** The browser's equivalent of SharedPlaylistScreen for a visitor who opens a share link. */
export function LinkPage({ shareId, openApp }: LinkPageProps): ReactElement {
  const [sheet, setSheet] = useState<ReactElement | null>(null);

  function openBuild(): void {
    openApp(navigation =>
      navigation.navigate('Tabs', { screen: 'Build' }, { pop: true }),
    ).catch(showLoadError);
  }

  function openListen(): void {
    openApp(navigation => navigation.navigate('Listen')).catch(showLoadError);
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
      header={<BrandHeader onBuild={openBuild} />}
    >
      <SharedPlaylistPage
        shareId={shareId}
        onBuild={openBuild}
        onExport={playlist => openExportSheet(playlist).catch(showLoadError)}
      />
      <MiniPlayer onOpen={openListen} />
      {sheet}
    </Screen>
  );
}

/** A browser repeats a failed `import()` only after a reload. */
function showLoadError(): void {
  showToast(NEEDS_CONNECTION_MESSAGE, {
    label: 'Reload',
    onPress: () => window.location.reload(),
  });
}
