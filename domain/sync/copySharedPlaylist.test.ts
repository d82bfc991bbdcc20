import { randomUUID } from 'node:crypto';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import {
  copySharedPlaylist,
  isCopyOfSharedPlaylist,
} from './copySharedPlaylist';
import { createPublicPlaylist } from './resolveTracks';

const tracks = [
  createTrack({ isPrivate: true, durationS: 100 }),
  createTrack({ title: 'Overpass', durationS: 200 }),
];
const sharedPlaylist = createPublicPlaylist(
  createPlaylist({ tracks }),
  new Map(),
  new Set(),
);
const copy = copySharedPlaylist(sharedPlaylist, {
  id: randomUUID(),
  updatedAt: '2027-01-01T00:00:00.000Z',
});

describe('copySharedPlaylist', () => {
  it('omits private tracks', () => {
    expect(copy.tracks).toMatchObject([{ title: 'Overpass', position: 0 }]);
  });

  it('counts only the copied tracks in totalS', () => {
    expect(copy.totalS).toBe(200);
  });
});

describe('isCopyOfSharedPlaylist', () => {
  it('is true for a copy without the private tracks', () => {
    expect(isCopyOfSharedPlaylist(copy, sharedPlaylist)).toBe(true);
  });

  it('is false once the owner has changed the songs', () => {
    const changedPlaylist = { ...sharedPlaylist, tracks: [createTrack()] };

    expect(isCopyOfSharedPlaylist(copy, changedPlaylist)).toBe(false);
  });
});
