import { sql } from 'kysely';
import { createArtistGraph } from '../../dev/catalog/createArtistGraph';
import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import { countFittingSongs } from '../../domain/playlist/countFittingSongs';
import { generatePlaylist } from '../../domain/playlist/generatePlaylist';
import type { GenerateResponse } from '../../model/generation';
import { GENRE_IDS } from '../../model/genre';
import {
  createRandomCatalog,
  createRequest,
  createSegments,
  createSongs,
  type GenerateInput,
} from '../../test/factories/generation';
import { insertSongs } from '../../test/server/insertSongs';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import {
  insertArtistCharts,
  insertArtistNeighbours,
} from '../neighbours/neighbourRepository';

const songs = createRandomCatalog({
  songCount: 3000,
  artistCount: 300,
  minBpm: 150,
  maxBpm: 175,
});
const songIds = songs.map(song => song.id);
const graph = createArtistGraph(songs);
const testServer = setUpTestServer();
beforeAll(async () => {
  await insertSongs(testServer.database, songs);
  await insertArtistNeighbours(testServer.database, graph.neighbours);
  await insertArtistCharts(testServer.database, graph.charts);
});

function sendPost(url: string, body: object, headers = {}) {
  return testServer.server.inject({ method: 'POST', url, body, headers });
}

async function fetchTracks(input: GenerateInput, headers = {}) {
  const response = await sendPost(
    '/playlists/generate',
    createRequest(input),
    headers,
  );
  return response.json<GenerateResponse>().tracks;
}

describe('POST /playlists/generate', () => {
  it('needs no account and no tuning', async () => {
    const response = await sendPost('/playlists/generate', {
      mode: 'run',
      targetBpm: 170,
      goalTimeS: 3000,
      randomSeed: 1,
    });

    expect(response.json().totalS).toBeGreaterThanOrEqual(3300);
  });

  it.each<[string, GenerateInput]>([
    ['the default tuning', {}],
    ['genres', { tuning: { genres: ['rock', 'hip-hop'] } }],
    ['popular songs', { tuning: { popularity: 100 } }],
    [
      'a taste',
      {
        taste: {
          likedArtistIds: ['artist 2', 'artist 3'],
          likedSongIds: songIds.slice(0, 50),
          blockedSongIds: songIds.slice(50, 300),
          recentSongIds: songIds.slice(300, 800),
        },
      },
    ],
    ['a large library', { taste: { likedSongIds: songIds } }],
    ['a decade', { tuning: { decades: [1990] } }],
    ['a seed', { tuning: { seedSongIds: [songs[0].id] } }],
    [
      'a favoured artist',
      { tuning: { artists: [{ id: 'artist 1', weight: 1 }] } },
    ],
    [
      'a widened bell',
      { shape: { curve: 'bell', startBpm: 142, endBpm: 170 } },
    ],
    [
      'a ride',
      { mode: 'ride', segments: createSegments([{ durationS: 900, bpm: 80 }]) },
    ],
  ])('agrees with the in-memory source for %s', async (_name, input) => {
    const source = createMemorySongSource(songs, graph);
    const expected = await generatePlaylist(source, createRequest(input));

    expect(expected.shortfallS).toBe(0);
    expect(await fetchTracks(input)).toEqual(expected.tracks);
  });

  it('finds no song for an unknown genre', async () => {
    expect(
      await fetchTracks({ tuning: { genres: ["rock 'n' roll"] } }),
    ).toEqual([]);
  });

  it('rejects a run past the limit and names the limit', async () => {
    const response = await sendPost('/playlists/generate', {
      mode: 'run',
      targetBpm: 170,
      goalTimeS: 25 * 3600,
      randomSeed: 1,
    });

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('24 hours'),
    });
  });
});

describe('private songs', () => {
  const privateSongs = createSongs(10, { bpm: 120, isPrivate: true });
  let ownerHeaders: object;
  beforeAll(async () => {
    const { user, headers } = await testServer.signIn();
    await insertSongs(testServer.database, privateSongs, user.id);
    ownerHeaders = headers;
  });

  it('are candidates for their owner', async () => {
    expect(await fetchTracks({ targetBpm: 120 }, ownerHeaders)).toHaveLength(9);
  });

  it('are not candidates for another user', async () => {
    const { headers } = await testServer.signIn();

    expect(await fetchTracks({ targetBpm: 120 }, headers)).toEqual([]);
  });

  it('are not reached through a favoured artist', async () => {
    const artists = [{ id: privateSongs[0].artistIds[0], weight: 1 }];

    expect(await fetchTracks({ targetBpm: 120, tuning: { artists } })).toEqual(
      [],
    );
  });

  it('are the only songs counted with privateSongsOnly', async () => {
    const body = { tuning: { privateSongsOnly: true } };

    const response = await sendPost(
      '/playlists/song-count',
      body,
      ownerHeaders,
    );

    expect(response.json()).toEqual({
      songCount: 10,
      isCapped: false,
      artists: [],
    });
  });
});

describe('POST /playlists/revise', () => {
  it('swaps a track', async () => {
    const tracks = await fetchTracks({});

    const response = await sendPost('/playlists/revise', {
      ...createRequest(),
      tracks,
      change: { type: 'swap', position: 0 },
    });

    expect(response.json().tracks[0].songId).not.toBe(tracks[0].songId);
  });
});

describe('POST /playlists/song-count', () => {
  it('caps the count at 1,000', async () => {
    const response = await sendPost('/playlists/song-count', {});

    expect(response.json()).toEqual({
      songCount: 1000,
      isCapped: true,
      artists: [],
    });
  });

  it('agrees with the in-memory source', async () => {
    const target = createRequest({
      tuning: { genres: ['rock'], hideExplicit: true },
    });
    const request = { target, tuning: target.tuning };

    const response = await sendPost('/playlists/song-count', request);

    expect(response.json()).toEqual(
      await countFittingSongs(createMemorySongSource(songs), request),
    );
  });
});

describe('the sampling indexes', () => {
  it('cover every genre', async () => {
    const { rows } = await sql<{ indexdef: string }>`
      SELECT indexdef FROM pg_indexes WHERE tablename = 'songs'
    `.execute(testServer.database);

    expect(
      GENRE_IDS.filter(
        id => !rows.some(row => row.indexdef.includes(`'${id}'`)),
      ),
    ).toEqual([]);
  });
});
