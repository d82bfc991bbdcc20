/** Plays a song whose tempo drifts, with the beats that the analysis finds in it. */
import { estimateTempo } from '../../domain/analysis/estimateTempo';
import { encodeWav } from '../../domain/encodeWav';
import { decodeTrack } from '../../server/audio/decoding/decodeAudio';
import { runSimdFft } from '../../server/audio/signal/runSimdFft';
import { createTrack } from '../factories/playlist';
import { SAMPLE_RATE_HZ } from './RenderRequest';
import { findOnsetTimesS, measureMaxOffsetMs } from './signalMeasures';
import type { Renderer } from './startRenderer';
import { synthesizeSong } from './synthesizeSong';

const SONG = { bpm: 120, durationS: 200, driftFraction: 0.03 };
const RENDER_DURATION_S = 180;

export async function measureDrift(
  renderer: Renderer,
  { targetBpm, hasBeats }: { targetBpm: number; hasBeats: boolean },
): Promise<{ clickCount: number; maxClickOffsetMs: number }> {
  const bytes = encodeWav(synthesizeSong(SONG), SAMPLE_RATE_HZ);
  const estimate = estimateTempo(
    await decodeTrack({ format: 'wav', bytes }),
    runSimdFft,
  );
  if (!estimate) {
    throw new Error('estimateTempo found no beat in the drifting song');
  }
  const { bpm, firstBeatS, beatTimesS } = estimate;
  const audioUrl = await renderer.addFile('drift.wav', bytes);
  const track = createTrack({
    bpm,
    firstBeatS,
    audioUrl,
    durationS: SONG.durationS,
  });
  const { music, tones } = await renderer.renderPlaylist({
    playlist: { targetBpm, tracks: [track] },
    settings: { isClickOn: true },
    beats: hasBeats ? { bpm, beatTimesS } : null,
    durationS: RENDER_DURATION_S,
  });
  // The end of the rendering can separate the last click from its beat.
  const clickTimesS = findOnsetTimesS(tones).slice(0, -1);
  return {
    clickCount: clickTimesS.length,
    maxClickOffsetMs: measureMaxOffsetMs(clickTimesS, findOnsetTimesS(music)),
  };
}
