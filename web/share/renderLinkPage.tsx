import { createRoot } from 'react-dom/client';
import { AppProviders } from '../../components/AppProviders';
import type { RootNavigation } from '../../navigation/routes';
import type { AppServices } from '../../services/AppServices';
import { createScopeStore } from '../../stores/scope/scopeStore';
import { handleControlKey } from '../handleControlKey';
import '../index.css';
import { LinkPage } from './LinkPage';

/** Renders /s/:shareId without the navigator and the other screens, which load when the visitor asks for one. */
export function renderLinkPage(services: AppServices): void {
  const root = createRoot(document.getElementById('root')!);
  const scope = createScopeStore(services);
  const shareId = decodeURIComponent(window.location.pathname.split('/')[2]);

  async function openApp(): Promise<RootNavigation> {
    const { App } = await import('../../App');
    // With the same stores, playback continues.
    return new Promise(resolve =>
      root.render(
        <App services={services} existingScope={scope} onReady={resolve} />,
      ),
    );
  }

  document.addEventListener('keydown', handleControlKey);
  root.render(
    <AppProviders services={services} scope={scope}>
      <LinkPage shareId={shareId} openApp={openApp} />
    </AppProviders>,
  );
}
