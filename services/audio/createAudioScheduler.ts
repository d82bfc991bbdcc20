import { measureLevels } from '../../domain/playback/measureLevels';
import type { Tone } from '../../domain/playback/Tone';
import { throwIfAborted } from '../../model/errors';
import type { HttpTransport } from '../api/HttpTransport';
import type { AudioClip, AudioScheduler, Cancel } from '../AudioPlayer';
import type { EncodedAudio } from '../EncodedAudio';
import type { AudioGraph } from './AudioGraph';
import { BufferPlayback, MIN_RAMP_S } from './BufferPlayback';
import { listChannels } from './listChannels';
import { MusicVolume } from './MusicVolume';

/** Covers a whole song on a slow mobile connection. */
const DOWNLOAD_TIMEOUT_MS = 90_000;
const TONE_GAIN = 0.45;

/** `getGraph` is first called when a sound is needed, so that app start-up opens no audio device. */
export function createAudioScheduler(
  getGraph: () => AudioGraph,
  transport: Pick<HttpTransport, 'sendRequest'>,
): AudioScheduler {
  const musicVolume = new MusicVolume();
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
    throwIfAborted(signal);
    const buffer = await getGraph().decodeAudio(audio);
    const levels = measureLevels(listChannels(buffer), buffer.sampleRate);
    return {
      durationS: buffer.duration,
      levels,
      schedulePlayback: schedule =>
        new BufferPlayback(
          getGraph(),
          buffer,
          schedule,
          levels.gain,
          musicVolume,
        ),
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

    duckMusic: () => musicVolume.startDucking(),

    scheduleCallback: (timeS, callback) =>
      scheduleCallback(getGraph(), timeS, callback),
  };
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
