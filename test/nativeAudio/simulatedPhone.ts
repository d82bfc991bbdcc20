/**
 * A phone's audio system, behind the interfaces of react-native-audio-api 0.13.6, with its patches,
 * and @mhpdev/react-native-speech 1.4.1. The results and events follow those libraries' native source.
 */
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import type { SessionOptions } from 'react-native-audio-api';
import { SimulatedContext } from './SimulatedContext';

const IS_IOS = Platform.OS === 'ios';

class SimulatedPhone {
  readonly events = new EventEmitter();
  readonly contexts: SimulatedContext[] = [];
  readonly enabledControls = new Set<string>(
    IS_IOS ? ['skipForward', 'skipBackward'] : [],
  );
  otherAppState: 'playing' | 'paused' = 'playing';
  nowPlaying: object | null = null;
  utterance: { id: string; text: string; ducksOtherApp: boolean } | null = null;
  utteranceCount = 0;
  hasSpeechEngine = true;
  /** The number of stream starts that will fail. */
  failingStartCount = 0;
  isInCall = false;
  isObserving = false;
  isSessionActive = false;
  sessionOptions: SessionOptions = {};

  listAudibleMusic() {
    return this.contexts.flatMap(context => context.listAudibleMusic());
  }

  emitInterruption(type: 'began' | 'ended', shouldResume = false) {
    if (this.isObserving) {
      this.events.emit('interruption', { type, shouldResume });
    }
  }

  setInCall(isInCall: boolean) {
    this.isInCall = isInCall;
    this.emitInterruption(isInCall ? 'began' : 'ended', !isInCall);
  }

  endUtterance(eventName: 'onFinish' | 'onError' | 'onStopped') {
    const { utterance } = this;
    this.utterance = null;
    if (utterance) {
      this.events.emit(eventName, { id: utterance.id });
    }
  }
}

let phone = new SimulatedPhone();

/** The modules below then act on the new phone. */
export function resetSimulatedPhone() {
  phone = new SimulatedPhone();
  return phone;
}

function addListener(eventName: string, listener: () => void) {
  const { events } = phone;
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

function canStartStream() {
  phone.failingStartCount -= 1;
  return phone.failingStartCount < 0;
}

export const audioApiModule = {
  AudioContext: class extends SimulatedContext {
    constructor() {
      super(canStartStream);
      phone.contexts.push(this);
    }
  },

  AudioManager: {
    addSystemEventListener: addListener,

    setAudioSessionOptions(options: SessionOptions) {
      phone.sessionOptions = options;
    },

    /** On Android, this requests or abandons the audio focus. */
    observeAudioInterruptions(isEnabled: boolean) {
      phone.isObserving = isEnabled;
      if (!IS_IOS && isEnabled && !phone.isInCall) {
        phone.otherAppState = 'paused';
      }
    },

    async setAudioSessionActivity(isActive: boolean) {
      if (isActive && phone.isInCall && (IS_IOS || phone.isObserving)) {
        throw new Error('Failed to activate audio session');
      }
      if (IS_IOS && (isActive || phone.isSessionActive)) {
        const isMixed =
          phone.sessionOptions.iosOptions?.includes('mixWithOthers');
        phone.otherAppState = isActive && !isMixed ? 'paused' : 'playing';
      }
      phone.isSessionActive = isActive;
    },
  },

  PlaybackNotificationManager: {
    addEventListener: addListener,

    async show(nowPlaying: object) {
      phone.nowPlaying = nowPlaying;
    },

    async hide() {
      phone.nowPlaying = null;
    },

    async enableControl(control: string, isEnabled: boolean) {
      if (isEnabled) {
        phone.enabledControls.add(control);
      } else {
        phone.enabledControls.delete(control);
      }
    },
  },
};

export const speechModule = {
  onFinish: (listener: () => void) => addListener('onFinish', listener),
  onError: (listener: () => void) => addListener('onError', listener),
  onStopped: (listener: () => void) => addListener('onStopped', listener),

  async speak(text: string, { ducking }: { ducking: boolean }) {
    if (!phone.hasSpeechEngine) {
      throw new Error('Failed to initialize TTS engine');
    }
    phone.utteranceCount += 1;
    const id = String(phone.utteranceCount);
    phone.utterance = { id, text, ducksOtherApp: ducking };
    return id;
  },

  async stop() {
    phone.endUtterance('onStopped');
  },
};
