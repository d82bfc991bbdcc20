import { synthesizeMusic } from '../../test/audio/synthesizeMusic';
import { estimateEnergy } from './estimateEnergy';

describe('estimateEnergy', () => {
  it('returns 0 for silence', () => {
    expect(estimateEnergy(new Float32Array(1000))).toBe(0);
  });

  it('rates a louder recording higher', () => {
    const samples = synthesizeMusic({ durationS: 2 });

    expect(estimateEnergy(samples)).toBeGreaterThan(
      estimateEnergy(samples.map(sample => sample / 2)),
    );
  });
});
