import type { Tone } from '../../domain/playback/Tone';
import { ApiError } from '../../model/errors';
import type { HttpTransport } from '../api/HttpTransport';
import type {
  AudioClip,
  AudioScheduler,
  Cancel,
  ClipSchedule,
} from '../AudioPlayer';
import type { EncodedAudio } from '../EncodedAudio';
import type { AudioGraph, DecodedBuffer } from './AudioGraph';

/** Covers a whole song on a slow mobile connection. */
const DOWNLOAD_TIMEOUT_MS = 90_000;
/** The audio thread renders ahead of `currentTime`, so it starts a nearer sound late. */
const RENDER_MARGIN_S = 0.03;
/** The shortest ramp that makes no audible pop. */
const MIN_RAMP_S = 0.002;
const TONE_GAIN = 0.45;
/** Leaves headroom for a tone on top of the music. */
const MUSIC_GAIN = 0.8;

/** `getGraph` is first called when a sound is needed, so that app start-up opens no audio device. */
export function createAudioScheduler(
  getGraph: () => AudioGraph,
  transport: Pick<HttpTransport, 'sendRequest'>,
): AudioScheduler {
  let decoderIdle: Promise<void> = Promise.resolve();

  /** A decode takes twice its result's memory and cannot be cancelled, so only one runs at a time. */
  function decodeClip(
    audio: EncodedAudio,
    signal?: AbortSignal,
  ): Promise<AudioClip> {
    const clip = decoderIdle.then(() => createClip(audio, signal));
    decoderIdle = clip.then(
      () => {},
      () => {},
    );
    return clip;
  }

  async function createClip(
    audio: EncodedAudio,
    signal?: AbortSignal,
  ): Promise<AudioClip> {
    if (signal?.aborted) {
      throw new ApiError('cancelled', 'Cancelled');
    }
    const buffer = await getGraph().decodeAudio(audio);
    return {
      durationS: buffer.duration,
      schedulePlayback: schedule =>
        scheduleBuffer(getGraph(), buffer, schedule),
    };
  }

  return {
    getCurrentTimeS: () => getGraph().context.currentTime,

    async loadClip(url, signal) {
      return decodeClip(
        await transport.sendRequest<ArrayBuffer>({
          url,
          signal,
          responseType: 'arraybuffer',
          timeout: DOWNLOAD_TIMEOUT_MS,
        }),
        signal,
      );
    },

    decodeClip,

    scheduleTone: tone => scheduleTone(getGraph(), tone),

    scheduleCallback: (timeS, callback) =>
      scheduleCallback(getGraph(), timeS, callback),
  };
}

function scheduleBuffer(
  graph: AudioGraph,
  buffer: DecodedBuffer,
  { startTimeS, endTimeS, offsetS, rate, fadeOutS }: ClipSchedule,
): Cancel {
  const { context } = graph;
  // This can copy the samples, which takes time, so the clock is read afterwards.
  const { output, latencyS, startSource, releaseSource } = graph.createSource(
    buffer,
    rate,
  );

  const audibleTimeS = Math.max(
    startTimeS,
    context.currentTime + RENDER_MARGIN_S + latencyS,
  );
  const fullGainTimeS = audibleTimeS + MIN_RAMP_S;
  const fadeTimeS = Math.max(fullGainTimeS, endTimeS - fadeOutS - MIN_RAMP_S);
  const silentTimeS = Math.max(endTimeS, fadeTimeS + MIN_RAMP_S);

  const envelope = context.createGain();
  envelope.gain.value = 0;
  envelope.gain.setValueAtTime(0, audibleTimeS);
  envelope.gain.linearRampToValueAtTime(MUSIC_GAIN, fullGainTimeS);
  envelope.gain.setValueAtTime(MUSIC_GAIN, fadeTimeS);
  envelope.gain.linearRampToValueAtTime(0, silentTimeS);
  output.connect(envelope);
  envelope.connect(context.destination);

  startSource(
    audibleTimeS - latencyS,
    offsetS + (audibleTimeS - startTimeS) * rate,
    silentTimeS,
  );
  return releaseSource;
}

function scheduleTone(
  { context }: AudioGraph,
  { timeS, frequencyHz, durationS }: Tone,
): Cancel {
  const oscillator = context.createOscillator();
  oscillator.frequency.value = frequencyHz;
  const envelope = context.createGain();
  envelope.gain.value = 0;
  envelope.gain.setValueAtTime(0, timeS);
  envelope.gain.linearRampToValueAtTime(TONE_GAIN, timeS + MIN_RAMP_S);
  envelope.gain.linearRampToValueAtTime(0, timeS + durationS);
  oscillator.connect(envelope);
  envelope.connect(context.destination);
  oscillator.start(timeS);
  oscillator.stop(timeS + durationS);
  return () => oscillator.stop(0);
}

/** The audio thread sends the `ended` event of a muted source that stops at `timeS`. */
function scheduleCallback(
  { context, setEndedListener }: AudioGraph,
  timeS: number,
  callback: () => void,
): Cancel {
  const oscillator = context.createOscillator();
  const mute = context.createGain();
  mute.gain.value = 0;
  oscillator.connect(mute);
  mute.connect(context.destination);
  setEndedListener(oscillator, () => {
    setEndedListener(oscillator, null);
    callback();
  });
  oscillator.start(0);
  oscillator.stop(timeS);
  return () => {
    setEndedListener(oscillator, null);
    oscillator.stop(0);
  };
}
