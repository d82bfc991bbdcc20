import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { searchShelf } from './searchShelf';

const track = createTrack({ title: 'Déjà Vu', artist: 'Harbour Lines' });
const playlists = [
  createPlaylist({ title: 'Leg day', tracks: [track] }),
  createPlaylist({ title: 'Harbour run' }),
].map(playlist => ({
  ...playlist,
  syncState: 'synced' as const,
  rejectionMessage: null,
}));

it('keeps the order for a blank query', () => {
  expect(searchShelf(playlists, ' ').map(({ playlist }) => playlist)).toEqual(
    playlists,
  );
});

it('lists title matches before song matches', () => {
  expect(
    searchShelf(playlists, 'harbour').map(({ playlist }) => playlist.title),
  ).toEqual(['Harbour run', 'Leg day']);
});

it('matches a song by words of its artist and title, without accents', () => {
  expect(searchShelf(playlists, 'lines deja')).toEqual([
    { playlist: playlists[0], matchedTrack: track },
  ]);
});

describe('a tempo', () => {
  const tempoPlaylists = [
    createPlaylist({ title: 'Park', targetBpm: 170 }),
    createPlaylist({
      title: 'Hills',
      mode: 'tempo',
      shape: { curve: 'rise', startBpm: 150, endBpm: 170 },
    }),
    createPlaylist({ title: 'Route 170', targetBpm: 160 }),
  ];

  it.each([
    ['170 bpm', ['Park', 'Hills']],
    ['170SPM', ['Park', 'Hills']],
    ['hills 170 bpm', ['Hills']],
    ['170', ['Park', 'Hills', 'Route 170']],
  ])('in %j finds %j', (query, expectedTitles) => {
    const items = searchShelf(tempoPlaylists, query);

    expect(items.map(({ playlist }) => playlist.title)).toEqual(expectedTitles);
  });
});
