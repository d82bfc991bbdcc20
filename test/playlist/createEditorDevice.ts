import { FakeApiClient } from '../../dev/fakeApi/FakeApiClient';
import { removeSongs } from '../../domain/playlist/removeSongs';
import type { Playlist } from '../../model/playlist';
import type { Song } from '../../model/song';
import { createDraftStore } from '../../stores/draftStore';
import { PlaylistEditor } from '../../stores/PlaylistEditor';
import { PlaylistGenerator } from '../../stores/PlaylistGenerator';
import { createTasteStore } from '../../stores/taste/tasteStore';
import { createPlaylist } from '../factories/playlist';
import { createDevice } from '../sync/createDevice';

/** Adds a draft store and an editor that generates from `songs` to `device`. */
export function createEditorDevice(songs: Song[], device = createDevice()) {
  const { serverStore, networkMonitor } = device;
  const { generation } = new FakeApiClient(
    { serverUrl: device.api.serverUrl, serverStore, networkMonitor },
    songs,
  );
  const draft = createDraftStore(device.keyValueStore);
  const taste = createTasteStore(device);
  const generator = new PlaylistGenerator(generation, taste);
  const editor = new PlaylistEditor(generator, draft, device.shelf);
  return {
    ...device,
    draft,
    editor,
    generation,
    taste,

    /** By default, 30 minutes at 160 BPM. Returns the id of the draft. */
    async generateDraft(overrides: Partial<Playlist> = {}) {
      const request = createPlaylist({ durationS: 1800, ...overrides });
      return (await editor.generateDraft(request)).playlistId;
    },
    getSongIds: (playlistId: string) =>
      editor.getPlaylist(playlistId).tracks.map(({ songId }) => songId),
    removeSongs: (playlistId: string, songIds: string[]) =>
      editor.editPlaylist(playlistId, playlist =>
        removeSongs(playlist, songIds),
      ),
  };
}
