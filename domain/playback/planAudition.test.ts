import { planAudition } from './planAudition';

const RECORDING = {
  bpm: 60,
  beatTimesS: [3.25, 4.25, 5.5, 6.5],
  durationS: 20,
};

function listFirstTimesS({ tones }) {
  return tones.slice(0, 3).map(({ timeS }) => timeS);
}

describe('planAudition', () => {
  it('takes the middle of the recording', () => {
    expect(planAudition(60, RECORDING)).toMatchObject({
      offsetS: 4,
      durationS: 12,
    });
  });

  it('takes the whole of a short recording', () => {
    expect(planAudition(60, { ...RECORDING, durationS: 8 })).toMatchObject({
      offsetS: 0,
      durationS: 8,
    });
  });

  it('clicks on and between the measured beats at double time', () => {
    expect(listFirstTimesS(planAudition(120, RECORDING))).toEqual([
      0.25, 0.875, 1.5,
    ]);
  });

  it('clicks evenly without a recording', () => {
    expect(listFirstTimesS(planAudition(120, null))).toEqual([0, 0.5, 1]);
  });
});
