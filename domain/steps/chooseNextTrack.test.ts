import { describe, expect, it } from 'vitest';
import { createTrack } from '../../test/factories/playlist';
import { chooseNextTrack } from './chooseNextTrack';

function chooseBpm(tempoBpm, upcomingBpms, otherBpms = []) {
  const createTracks = bpms => bpms.map(bpm => createTrack({ bpm }));
  return chooseNextTrack(tempoBpm, createTracks(upcomingBpms), () =>
    createTracks(otherBpms),
  ).bpm;
}

describe('chooseNextTrack', () => {
  it('keeps a planned track within 3 % of the tempo', () => {
    expect(chooseBpm(172, [168, 172])).toBe(168);
  });

  it('prefers a later track of the playlist to a nearer one from outside it', () => {
    expect(chooseBpm(176, [168, 172], [176])).toBe(172);
  });

  it('takes the nearest other track when the playlist has none within 3 %', () => {
    expect(chooseBpm(185, [168, 172], [180, 186])).toBe(186);
  });

  it('keeps the planned track when another is less than 1 % nearer', () => {
    expect(chooseBpm(185, [170, 171])).toBe(170);
  });
});
