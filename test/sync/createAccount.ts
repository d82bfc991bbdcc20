import type { InjectOptions } from 'fastify';
import type { Playlist } from '../../model/playlist';
import { createPutRequest } from '../factories/mutations';
import { createPlaylist } from '../factories/playlist';
import type { TestServer } from '../server/testServer';

/** Signs in a new user, and returns functions that send requests as that user. */
export async function createAccount({ server, signIn }: TestServer) {
  const { user, headers } = await signIn();
  const sendRequest = (
    method: InjectOptions['method'],
    url: string,
    body?: object,
  ) => server.inject({ method, url, body, headers });

  return {
    user,
    sendRequest,
    /** Stores and shares `input`, and returns the stored playlist. */
    async sharePlaylist(input = createPlaylist()): Promise<Playlist> {
      const { playlist } = (
        await sendRequest('PUT', '/playlists', createPutRequest(input))
      ).json();
      const { shareId } = (
        await sendRequest('POST', `/playlists/${playlist.id}/share`)
      ).json();
      return { ...playlist, shareId };
    },
  };
}
