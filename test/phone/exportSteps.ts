import { playlistSchema, type Playlist } from '../../model/playlist';
import { StoredValue } from '../../stores/StoredValue';
import { createTestServices } from './createTestServices';
import { renderAppAtPath } from './renderApp';

/** A device whose user allows every connection to a streaming service. */
export function createExportServices() {
  const services = createTestServices();
  services.authBrowser.runFlow.mockResolvedValue({
    code: 'code',
    verifier: 'verifier',
  });
  return services;
}

/** Launches the app with `playlist` open as the unsaved draft. */
export function renderDraft(
  playlist: Playlist,
  services: ReturnType<typeof createTestServices>,
) {
  new StoredValue(services.keyValueStore, 'draft', playlistSchema).writeValue(
    playlist,
  );
  return renderAppAtPath(`playlist/${playlist.id}`, services);
}
