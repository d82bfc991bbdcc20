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
