import type { HttpTransport } from '../../services/api/HttpTransport';
import { createAudioScheduler } from '../../services/audio/createAudioScheduler';
import type {
  AudioEvent,
  AudioPlayer,
  SessionSharing,
} from '../../services/AudioPlayer';
import { ListenerSet } from '../../services/ListenerSet';
import { createWebGraph, type WebGraph } from './createWebGraph';
import { setMediaActionListener, setNowPlaying } from './mediaSession';
import { listLocalVoices, speakText } from './speakText';

export function createWebAudioPlayer(transport: HttpTransport): AudioPlayer {
  const listeners = new ListenerSet<AudioEvent>();
  let graph: WebGraph<AudioContext> | null = null;

  function getGraph(): WebGraph<AudioContext> {
    graph ??= createWebGraph(openContext(listeners.emit));
    return graph;
  }

  return {
    ...createAudioScheduler(getGraph, transport),
    activateSession(sharing = 'exclusive') {
      setSessionType(sharing);
      return getGraph().context.resume();
    },
    suspendSession: () => graph?.context.suspend(),
    releaseSession: async () => graph?.context.suspend(),
    setNowPlaying,
    speakText,
    subscribe: listeners.subscribe,
  };
}

/** Without `playback`, the ring switch of an iPhone mutes Web Audio. Only Safari has the property. */
function setSessionType(sharing: SessionSharing): void {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) {
    audioSession.type = sharing === 'mixed' ? 'ambient' : 'playback';
  }
}

function openContext(emitEvent: (event: AudioEvent) => void): AudioContext {
  // Loads the voices before the first cue.
  listLocalVoices();
  const context = new AudioContext({ latencyHint: 'playback' });
  context.addEventListener('statechange', () => {
    if (context.state === 'interrupted') {
      emitEvent({ type: 'interruptionBegan' });
    }
  });
  setMediaActionListener(emitEvent);
  return context;
}
