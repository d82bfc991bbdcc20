/** Renderings of a synthetic song whose beats, pitch and ends are known to the sample. */
import { encodeWav } from '../../domain/encodeWav';
import type { Track } from '../../model/track';
import { TOUR_SWING } from '../factories/playback';
import { createTrack } from '../factories/playlist';
import { SAMPLE_RATE_HZ } from './RenderRequest';
import {
  calculateFrequencyHz,
  findOnsetTimesS,
  measureLongestGapMs,
  measureMaxOffsetMs,
  measurePitchHz,
} from './signalMeasures';
import type { Renderer } from './startRenderer';
import { DRONE, DRUM, FIRST_BEAT_S, synthesizeSong } from './synthesizeSong';

const RENDER_DURATION_S = 180;
const LONG_SONG_DURATION_S = 200;
const SHORT_SONG_DURATION_S = 6;
const TOUR_BPM = 112;

export interface LockResult {
  tempoErrorBpm: number;
  pitchErrorCents: number;
  clickCount: number;
  maxClickOffsetMs: number;
}

/** Plays one song with the click for three minutes. */
export async function measureLock(
  renderer: Renderer,
  options: { songBpm: number; targetBpm: number; isLocked: boolean },
): Promise<LockResult> {
  const { songBpm, targetBpm, isLocked } = options;
  const track = await addSong(renderer, songBpm, LONG_SONG_DURATION_S);
  const { music, tones } = await renderer.renderPlaylist({
    playlist: { targetBpm, tracks: [track] },
    settings: { isLocked, isClickOn: true },
    durationS: RENDER_DURATION_S,
  });
  const beatTimesS = findOnsetTimesS(music);
  // The end of the rendering can separate the last click from its beat.
  const clickTimesS = findOnsetTimesS(tones).slice(0, -1);
  // Only the drone sounds between two drum hits.
  const pitchHz = measurePitchHz(
    music,
    beatTimesS[1] + 2 * DRUM.durationS,
    beatTimesS[2] - DRUM.durationS,
  );
  return {
    tempoErrorBpm: Math.abs(60 * calculateFrequencyHz(beatTimesS) - targetBpm),
    pitchErrorCents: Math.abs(1200 * Math.log2(pitchHz / DRONE.frequencyHz)),
    clickCount: clickTimesS.length,
    maxClickOffsetMs: measureMaxOffsetMs(clickTimesS, beatTimesS),
  };
}

/** Plays one locked song with the cues of the Tour preset for three minutes. */
export async function measureCues(
  renderer: Renderer,
  { songBpm, matchedBpm }: { songBpm: number; matchedBpm: number },
): Promise<{ impactCount: number; maxImpactOffsetMs: number }> {
  const track = await addSong(renderer, songBpm, LONG_SONG_DURATION_S);
  const { music, tones } = await renderer.renderPlaylist({
    playlist: {
      mode: 'golf',
      swing: TOUR_SWING,
      targetBpm: TOUR_BPM,
      tracks: [{ ...track, matchedBpm }],
    },
    durationS: RENDER_DURATION_S,
  });
  const impactTimesS = findOnsetTimesS(tones).filter(
    (_, index) => index % 3 === 2,
  );
  return {
    impactCount: impactTimesS.length,
    maxImpactOffsetMs: measureMaxOffsetMs(impactTimesS, findOnsetTimesS(music)),
  };
}

/** Plays five songs, so that each of stretched and unstretched follows each. */
export async function measureGaps(
  renderer: Renderer,
): Promise<{ lastBeatS: number; longestGapMs: number }> {
  const tracks: Track[] = [];
  for (const bpm of [160, 160, 157, 163, 160]) {
    tracks.push(await addSong(renderer, bpm, SHORT_SONG_DURATION_S));
  }
  const { music } = await renderer.renderPlaylist({
    playlist: { targetBpm: 160, tracks },
    durationS: (tracks.length + 1) * SHORT_SONG_DURATION_S,
  });
  return {
    lastBeatS: Math.max(...findOnsetTimesS(music)),
    longestGapMs: measureLongestGapMs(music),
  };
}

export async function addSong(
  renderer: Renderer,
  bpm: number,
  durationS: number,
): Promise<Track> {
  const track = createTrack({ bpm, durationS, firstBeatS: FIRST_BEAT_S });
  const audioUrl = await renderer.addFile(
    `${track.songId}.wav`,
    encodeWav(synthesizeSong({ bpm, durationS }), SAMPLE_RATE_HZ),
  );
  return { ...track, audioUrl };
}
