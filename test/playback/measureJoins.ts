/** Joins of songs that have silent ends. */
import { encodeWav } from '../../domain/encodeWav';
import type { Track } from '../../model/track';
import { createTrack } from '../factories/playlist';
import { SAMPLE_RATE_HZ } from './RenderRequest';
import {
  findOnsetTimesS,
  measureLongestGapMs,
  measureMaxOffsetMs,
} from './signalMeasures';
import type { Renderer } from './startRenderer';
import { FIRST_BEAT_S, synthesizeSong } from './synthesizeSong';

const TARGET_BPM = 160;
const SONG_BPMS = [160, 160, 157, 163, 160, 158.5];
const SILENCE_S = 1.5;

/** Plays six padded songs of 10 s, and presses Next during the third. */
export async function measureJoins(renderer: Renderer): Promise<{
  joinCount: number;
  longestGapMs: number;
  maxBeatErrorMs: number;
}> {
  const tracks: Track[] = [];
  for (const bpm of SONG_BPMS) {
    tracks.push(await addPaddedSong(renderer, bpm, 10));
  }
  const { music, joinTimesS } = await renderer.renderPlaylist({
    playlist: { targetBpm: TARGET_BPM, tracks },
    commands: [{ timeS: 24, type: 'next' }],
    durationS: 50,
  });
  const beatTimesS = findOnsetTimesS(music);
  const errorsS = beatTimesS
    .slice(1)
    .map((timeS, index) =>
      Math.abs(timeS - beatTimesS[index] - 60 / TARGET_BPM),
    );
  return {
    joinCount: joinTimesS.length,
    longestGapMs: measureLongestGapMs(music),
    maxBeatErrorMs: 1000 * Math.max(...errorsS),
  };
}

/** Overrides the tempo of an unstretched song by +7 % and then −6 %. */
export async function measureGlide(
  renderer: Renderer,
): Promise<{ longestGapMs: number; maxClickOffsetMs: number }> {
  const { music, tones } = await renderer.renderPlaylist({
    playlist: {
      targetBpm: TARGET_BPM,
      tracks: [await addPaddedSong(renderer, TARGET_BPM, 40)],
    },
    settings: { isClickOn: true },
    commands: [
      { timeS: 3, type: 'tempo', bpm: 171 },
      { timeS: 13, type: 'tempo', bpm: 150 },
    ],
    durationS: 30,
  });
  // The end of the rendering can separate the last click from its beat.
  const clickTimesS = findOnsetTimesS(tones).slice(0, -1);
  return {
    longestGapMs: measureLongestGapMs(music),
    maxClickOffsetMs: measureMaxOffsetMs(clickTimesS, findOnsetTimesS(music)),
  };
}

async function addPaddedSong(
  renderer: Renderer,
  bpm: number,
  songDurationS: number,
): Promise<Track> {
  const durationS = songDurationS + 2 * SILENCE_S;
  const samples = new Float32Array(durationS * SAMPLE_RATE_HZ);
  samples.set(
    synthesizeSong({ bpm, durationS: songDurationS }),
    SILENCE_S * SAMPLE_RATE_HZ,
  );
  const track = createTrack({
    bpm,
    durationS,
    firstBeatS: SILENCE_S + FIRST_BEAT_S,
  });
  const audioUrl = await renderer.addFile(
    `${track.songId}.wav`,
    encodeWav(samples, SAMPLE_RATE_HZ),
  );
  return { ...track, audioUrl };
}
