import type { Playlist } from '../../model/playlist';
import type { ApiClient } from '../../services/api/ApiClient';
import { createRequest, type GenerateInput } from '../factories/generation';
import { createPutRequest } from '../factories/mutations';
import { createPlaylist } from '../factories/playlist';

/** Generates a playlist and stores it on the server, as another device of the account would. */
export async function storePlaylist(
  api: ApiClient,
  title: string,
  input: GenerateInput = {},
): Promise<Playlist> {
  const request = createRequest(input);
  const generated = await api.generation.generatePlaylist(request);
  const { playlist } = await api.sync.putPlaylist(
    createPutRequest(createPlaylist({ ...request, ...generated, title })),
  );
  return playlist!;
}

/** Sends two concurrent edits of `playlist`. The later one wins. */
export async function storeConflict(
  api: ApiClient,
  playlist: Playlist,
  earlierEdit: Partial<Playlist>,
  laterEdit: Partial<Playlist>,
) {
  for (const [edit, ageMs] of [
    [earlierEdit, 1_500_000],
    [laterEdit, 1000],
  ] as const) {
    await api.sync.putPlaylist(
      createPutRequest(playlist, {
        ...edit,
        updatedAt: new Date(Date.now() - ageMs).toISOString(),
      }),
    );
  }
}

export async function listServerTitles(api: ApiClient) {
  const { playlists } = await api.sync.getChanges(null);
  return playlists.map(({ title }) => title);
}
