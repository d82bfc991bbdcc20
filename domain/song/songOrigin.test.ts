import { songSchema } from '../../model/song';
import { createUuid } from '../createUuid';
import { getSongOrigin, toDeviceSongId } from './songOrigin';

describe('getSongOrigin', () => {
  it('returns catalog for a public song', () => {
    expect(getSongOrigin(createUuid(), false)).toBe('catalog');
  });

  it("returns upload for a private song with a server's id", () => {
    expect(getSongOrigin(createUuid(), true)).toBe('upload');
  });

  it('returns device for the id of a device song', () => {
    expect(getSongOrigin(toDeviceSongId(createUuid()), true)).toBe('device');
  });
});

describe('toDeviceSongId', () => {
  it('returns a valid song id', () => {
    const songId = toDeviceSongId(createUuid());
    expect(songSchema.shape.id.parse(songId)).toBe(songId);
  });
});
