import { TONE_SOUNDS } from '../../domain/playback/listTones';
import { START_DELAY_S } from '../../stores/player/Mixer';
import type { FakeAudioPlayer } from '../fakes/FakeAudioPlayer';

/** Converts a time on the audio clock to the time since the workout started. */
export function getElapsedS(timeS: number) {
  return Number((timeS - START_DELAY_S).toFixed(6));
}

/** Returns the elapsed time at which the song is first at full volume. */
export function getEntryS(audio: FakeAudioPlayer, url: string) {
  const { startTimeS, fadeInS } = audio.clips.find(clip => clip.url === url)!;
  return getElapsedS(startTimeS + fadeInS);
}

export function listToneTimesS(
  audio: FakeAudioPlayer,
  soundName: keyof typeof TONE_SOUNDS,
) {
  return audio.tones
    .filter(tone => tone.frequencyHz === TONE_SOUNDS[soundName].frequencyHz)
    .map(tone => getElapsedS(tone.timeS));
}
