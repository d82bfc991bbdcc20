import { createSegments } from '../../test/factories/generation';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createTrackListItems, getDropLocation } from './trackListItems';

describe('getDropLocation', () => {
  // The headings have the indexes 0, 2 and 4.
  const rideItems = createTrackListItems(
    createPlaylist({
      mode: 'ride',
      targetBpm: null,
      segments: createSegments([
        { durationS: 200, bpm: 90 },
        { durationS: 200, bpm: 75 },
        { durationS: 200, bpm: 90 },
      ]),
      tracks: [0, 1, 2].map(segmentRef => createTrack({ segmentRef })),
    }),
  );

  it('returns the start of a later segment for a drop below its heading', () => {
    expect(getDropLocation(rideItems, 1, 4)).toEqual({
      position: 1,
      segmentRef: 2,
    });
  });

  it('returns the end of an earlier segment for a drop above the next heading', () => {
    expect(getDropLocation(rideItems, 5, 2)).toEqual({
      position: 1,
      segmentRef: 0,
    });
  });

  it('returns the first segment for a drop above the first heading', () => {
    expect(getDropLocation(rideItems, 5, 0)).toEqual({
      position: 0,
      segmentRef: 0,
    });
  });

  it('returns toIndex in a playlist without segments', () => {
    const items = createTrackListItems(createPlaylist());

    expect(getDropLocation(items, 0, 2)).toEqual({
      position: 2,
      segmentRef: null,
    });
  });
});
