import { createIndexedUuid } from '../../test/factories/song';
import { setUpTestServer } from '../../test/server/setUpTestServer';
import { saveSongs } from './saveSongs';

const testServer = setUpTestServer();
const DEFAULTS = { source: 'import', bpm: 120, durationS: 200 };
const SHARED_ID = createIndexedUuid(1);
const PRIVATE_ID = createIndexedUuid(2);
const SONGS = [
  {
    id: SHARED_ID,
    title: 'Midnight Rhapsody',
    artist: 'Zoë Marín',
    genres: ['rock'],
  },
  { title: 'Midnight Rhapsody - Live', artist: 'Zoë Marín' },
  { title: "Don't Wait", artist: 'The Coldwater', genres: ['pop'] },
  { title: 'Voltage', artist: 'AB/CD feat. Quillon' },
  { title: 'Love', artist: 'Unheard', popularity: 0 },
  { title: 'Mr. Lantern', artist: 'Philippa Knight', popularity: 85 },
  { title: '21 Harbours', artist: 'Tides', popularity: 80 },
  { title: "Keep On Climbin'", artist: 'Tides', popularity: 85 },
  { title: 'Keep On Climbing', artist: 'Tribute Act', popularity: 10 },
  { title: '夜の散歩', artist: '月' },
  {
    title: 'Airport Jokes',
    artist: 'Standup Stan',
    genres: ['comedy', 'jazz'],
  },
  ...Array.from({ length: 100 }, (_, index) => ({
    title: `Endless Love Number ${index}`,
    artist: 'Crooner',
    popularity: index,
  })),
];
let owner;

beforeAll(async () => {
  owner = await testServer.signIn();
  const upload = {
    id: PRIVATE_ID,
    source: 'upload',
    ownerId: owner.user.id,
    title: 'Basement Sketch',
    artist: 'Homemade',
    genres: ['punk'],
  };
  await saveSongs(
    testServer.database,
    [...SONGS, upload].map(song => ({ ...DEFAULTS, ...song })),
  );
});

async function getJson(url, query = {}, headers = {}) {
  return (await testServer.server.inject({ url, query, headers })).json();
}

async function searchTitles(q, headers) {
  const { songs } = await getJson('/songs/search', { q }, headers);
  return songs.map(song => song.title);
}

describe('GET /songs/search', () => {
  it.each([
    ['words in another order', 'rhapsody midnight', 'Midnight Rhapsody'],
    ['an artist without accents', 'zoe marin', 'Midnight Rhapsody'],
    ['an unfinished word', 'midnight rhap', 'Midnight Rhapsody'],
    ['one letter of the last word', 'marin r', 'Midnight Rhapsody'],
    ['a two-letter prefix of an artist', 'zo', 'Midnight Rhapsody'],
    ['a missing letter', 'midnight rapsody', 'Midnight Rhapsody'],
    ['a typo in each word', 'midnihgt rapsody', 'Midnight Rhapsody'],
    ['a typo in an unfinished word', 'midnight rapsod', 'Midnight Rhapsody'],
    ['two typos in one word', 'rhapsodie', 'Midnight Rhapsody'],
    ['a transposition in a short word', 'wiat', "Don't Wait"],
    ['a typo that is another word', 'live unheard', 'Love'],
    ['a missing apostrophe', 'dont wait', "Don't Wait"],
    ['"by" before the artist', 'wait by coldwater', "Don't Wait"],
    ['a space inside a name', 'cold water', "Don't Wait"],
    ['a name without its punctuation', 'abcd', 'Voltage'],
    ['a featured artist', 'quillon', 'Voltage'],
    ['a Japanese prefix', '夜の', '夜の散歩'],
  ])('finds a song with %s', async (_case, query, expectedTitle) => {
    expect((await searchTitles(query))[0]).toBe(expectedTitle);
  });

  it.each([
    ['a spelled-out abbreviation', 'mister lantern', 'Mr. Lantern'],
    ['a spelled-out number', 'twenty one harbours', '21 Harbours'],
    ['an artist spelled by sound', 'filipa nite lantern', 'Mr. Lantern'],
    ['a wrong word', 'stay on climbin tides', "Keep On Climbin'"],
    ['an extra word', 'keep on climbin higher', "Keep On Climbin'"],
  ])('finds a well-known song with %s', async (_case, query, expectedTitle) => {
    expect((await searchTitles(query))[0]).toBe(expectedTitle);
  });

  it('puts a well-known song just before an obscure one with the typed spelling', async () => {
    expect(await searchTitles('keep on climbing')).toEqual([
      "Keep On Climbin'",
      'Keep On Climbing',
    ]);
  });

  it('keeps an obscure song first when the query names its artist', async () => {
    expect((await searchTitles('keep on climbing tribute act'))[0]).toBe(
      'Keep On Climbing',
    );
  });

  it('ranks the most popular match first', async () => {
    expect((await searchTitles('crooner'))[0]).toBe('Endless Love Number 99');
  });

  it('returns at most 20 songs', async () => {
    expect(await searchTitles('love')).toHaveLength(20);
  });

  it('includes an obscure exact title among popular partial matches', async () => {
    expect(await searchTitles('love')).toContain('Love');
  });

  it.each([
    '',
    '  ',
    '%',
    "'",
    '\\',
    ':* | !(',
    '\0',
    'xqzvkw',
    '😀'.repeat(99),
  ])('returns no songs for %j', async query => {
    expect(await searchTitles(query)).toEqual([]);
  });

  it('rejects a query over 200 characters', async () => {
    const error = await getJson('/songs/search', { q: 'a'.repeat(201) });

    expect(error.code).toBe('invalid_request');
  });

  it("finds the caller's private song despite a typo", async () => {
    expect(await searchTitles('basemnet', owner.headers)).toEqual([
      'Basement Sketch',
    ]);
  });

  it("omits another user's private song", async () => {
    const { headers } = await testServer.signIn();

    expect(await searchTitles('basement sketch', headers)).toEqual([]);
  });

  it('omits private songs when signed out', async () => {
    expect(await searchTitles('basement sketch')).toEqual([]);
  });
});

describe('GET /songs', () => {
  const ids = [PRIVATE_ID, SHARED_ID, createIndexedUuid(999)].join(',');

  it("returns shared songs and the caller's own", async () => {
    const { songs } = await getJson('/songs', { ids }, owner.headers);

    expect(songs.map(song => song.id)).toEqual([PRIVATE_ID, SHARED_ID]);
  });

  it("omits another user's private song", async () => {
    const { headers } = await testServer.signIn();

    const { songs } = await getJson('/songs', { ids }, headers);

    expect(songs.map(song => song.id)).toEqual([SHARED_ID]);
  });

  it('rejects an id that is not a UUID', async () => {
    expect((await getJson('/songs', { ids: 'a' })).code).toBe(
      'invalid_request',
    );
  });
});

describe('GET /artists/search', () => {
  it('returns the id and the display name', async () => {
    expect(await getJson('/artists/search', { q: 'the cold' })).toEqual({
      artists: [{ id: 'coldwater', name: 'The Coldwater' }],
    });
  });

  it('finds a featured artist despite a typo', async () => {
    const { artists } = await getJson('/artists/search', { q: 'quilon' });

    expect(artists[0].name).toBe('Quillon');
  });

  it('omits an artist without playlist-eligible songs', async () => {
    expect(
      (await getJson('/artists/search', { q: 'standup' })).artists,
    ).toEqual([]);
  });

  it('omits the artist of a private song', async () => {
    expect(
      (await getJson('/artists/search', { q: 'homemade' })).artists,
    ).toEqual([]);
  });
});

describe('GET /genres', () => {
  it('lists only the genres of shared, playlist-eligible songs', async () => {
    expect((await getJson('/genres')).genres).toEqual([
      { id: 'pop', name: 'Pop' },
      { id: 'rock', name: 'Rock' },
    ]);
  });
});
