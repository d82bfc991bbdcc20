import { createRideRecord } from '../../test/factories/records';
import { applyFinishTime } from './applyFinishTime';

const RIDE = createRideRecord({
  points: [{ lat: null, lon: null, eleM: 20, tS: 900 }],
  segments: [
    { startS: 0, endS: 600, type: 'cruise', bpm: 90 },
    { startS: 600, endS: 900, type: 'climb', bpm: 72 },
  ],
});

describe('applyFinishTime', () => {
  it('keeps the times of a ride without finishTimeS', () => {
    expect(applyFinishTime(RIDE)).toEqual(RIDE);
  });

  it('scales the segments to finishTimeS', () => {
    expect(
      applyFinishTime({ ...RIDE, finishTimeS: 600 }).segments,
    ).toMatchObject([
      { startS: 0, endS: 400, bpm: 90 },
      { startS: 400, endS: 600, bpm: 72 },
    ]);
  });

  it('scales the profile to finishTimeS', () => {
    expect(applyFinishTime({ ...RIDE, finishTimeS: 600 }).points).toMatchObject(
      [{ tS: 600 }],
    );
  });
});
