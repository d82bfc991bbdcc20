import { createPlaylist } from '../../test/factories/playlist';
import { sortPlaylists } from './sortPlaylists';

const playlists = [
  createPlaylist({
    title: '10K',
    totalS: 100,
    targetBpm: 150,
    updatedAt: '2026-01-02T00:00:00Z',
  }),
  createPlaylist({
    title: 'bell',
    totalS: 200,
    shape: { curve: 'bell', startBpm: 100, endBpm: 160 },
    updatedAt: '2026-01-03T00:00:00Z',
  }),
  createPlaylist({
    title: '5K',
    totalS: 150,
    targetBpm: 170,
    updatedAt: '2026-01-01T00:00:00Z',
  }),
];

it.each([
  ['recent', ['bell', '10K', '5K']],
  ['title', ['5K', '10K', 'bell']],
  ['tempo', ['10K', 'bell', '5K']],
  ['length', ['10K', '5K', 'bell']],
] as const)('sorts by %s', (order, expectedTitles) => {
  expect(sortPlaylists(playlists, order).map(({ title }) => title)).toEqual(
    expectedTitles,
  );
});
