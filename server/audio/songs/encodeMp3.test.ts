import { createMusicWav } from '../../../test/audio/synthesizeMusic';
import { decodeTrack } from '../decoding/decodeAudio';
import { estimateTempo } from '../../../domain/analysis/estimateTempo';
import { runSimdFft } from '../signal/runSimdFft';
import { encodeMp3 } from './encodeMp3';

describe('encodeMp3', () => {
  it('encodes the requested range without shifting the beats', async () => {
    const wav = createMusicWav({ bpm: 120, firstBeatS: 0.1 });

    const bytes = await encodeMp3(
      { format: 'wav', bytes: wav },
      { startS: 2.3, endS: 8.3, fadeS: 0.3, bitrateKbps: 128 },
    );

    const analysis = estimateTempo(
      await decodeTrack({ format: 'mp3', bytes }),
      runSimdFft,
    )!;
    expect(analysis.durationS).toBeCloseTo(6, 1);
    expect(Math.abs(analysis.firstBeatS - 0.3)).toBeLessThan(0.015);
  });
});
