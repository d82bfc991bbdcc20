import { SPEECH_LANGUAGE, type Cancel } from '../../services/AudioPlayer';

/** Uses only a voice on this device, because a remote one would send the section's note to its vendor. */
export function speakText(text: string, onEnd: () => void): Cancel {
  const voices = listLocalVoices().filter(({ lang }) => lang.startsWith('en'));
  const voice =
    voices.find(({ lang }) => lang === SPEECH_LANGUAGE) ?? voices.at(0);
  if (!voice) {
    queueMicrotask(onEnd);
    return () => {};
  }
  const utterance = new SpeechSynthesisUtterance(text);
  utterance.voice = voice;
  utterance.lang = voice.lang;
  utterance.onend = onEnd;
  utterance.onerror = onEnd;
  speechSynthesis.speak(utterance);
  return () => {
    utterance.onend = null;
    utterance.onerror = null;
    speechSynthesis.cancel();
  };
}

/** The first call starts to load the voices, and can return none. The Android WebView has no speech. */
export function listLocalVoices(): SpeechSynthesisVoice[] {
  const voices = (window as Partial<Window>).speechSynthesis?.getVoices() ?? [];
  return voices.filter(voice => voice.localService);
}
