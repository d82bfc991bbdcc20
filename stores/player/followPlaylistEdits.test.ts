import { createStore } from 'zustand';
import { createPlayablePlaylist } from '../../test/factories/playback';
import { createTestPlayer } from '../../test/player/createTestPlayer';
import { followPlaylistEdits } from './followPlaylistEdits';

const playlist = createPlayablePlaylist();
const renamedPlaylist = { ...playlist, title: 'Renamed' };

let player;
let stores;

beforeEach(async () => {
  player = createTestPlayer();
  stores = {
    draft: createStore(() => ({ playlist: null })),
    shelf: createStore(() => ({ playlists: { [playlist.id]: playlist } })),
    session: createStore(() => ({ user: { id: 'user' } })),
  };
  followPlaylistEdits(player.listen, stores);
  await player.playPlaylist(1, playlist);
});

it('applies an edit of the draft', () => {
  stores.draft.setState({ playlist: renamedPlaylist });

  expect(player.getState().playlist).toBe(renamedPlaylist);
});

it('applies an edit on the Shelf', () => {
  stores.shelf.setState({ playlists: { [playlist.id]: renamedPlaylist } });

  expect(player.getState().playlist).toBe(renamedPlaylist);
});

it('ignores another draft', () => {
  stores.draft.setState({ playlist: createPlayablePlaylist() });

  expect(player.getState().playlist).toBe(playlist);
});

it('stops when the playlist is deleted', () => {
  stores.shelf.setState({ playlists: {} });

  expect(player.getState().status).toBe('idle');
});

it('stops when the account signs out', () => {
  stores.session.setState({ user: null });

  expect(player.getState().status).toBe('idle');
});
