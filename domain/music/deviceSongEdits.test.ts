import {
  createDeviceSong,
  createMeasurement,
} from '../../test/factories/deviceSong';
import { applyCorrection, applyMeasurement } from './deviceSongEdits';

describe('applyMeasurement', () => {
  const taggedSong = createDeviceSong({ bpm: 174, bpmSource: 'tag' });

  it.each([
    ['refines a tag at the octave of the tag', { bpm: 87.1 }, 174.2],
    ['replaces a tag that a verified tempo contradicts', { bpm: 120 }, 120],
    [
      'keeps a tag against an unverified tempo',
      { bpm: 120, verified: false },
      174,
    ],
    ['keeps the tag of a song without a beat', { bpm: null }, 174],
  ])('%s', (_name, measurement, expectedBpm) => {
    expect(
      applyMeasurement(taggedSong, createMeasurement(measurement)).bpm,
    ).toBe(expectedBpm);
  });

  it("keeps the user's tempo", () => {
    const song = applyCorrection(taggedSong, { bpm: 100 });

    expect(applyMeasurement(song, createMeasurement()).bpm).toBe(100);
  });
});

describe('applyCorrection', () => {
  it('derives the identity from the new names', () => {
    const song = applyCorrection(createDeviceSong(), {
      title: 'Бег',
      artist: 'Группа',
    });

    expect(song).toMatchObject({
      artistIds: ['группа'],
      workKey: 'группа|бег',
    });
  });

  it('keeps bpmSource after a rename', () => {
    expect(
      applyCorrection(createDeviceSong(), { title: 'New' }).bpmSource,
    ).toBe('measurement');
  });
});
