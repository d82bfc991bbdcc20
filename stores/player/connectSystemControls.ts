import { describeItem } from '../../domain/playback/describeItem';
import { resolveUrl } from '../../services/api/resolveUrl';
import type { AudioEvent, AudioSession } from '../../services/AudioPlayer';
import type { Unsubscribe } from '../../services/ListenerSet';
import type { ListenStore, ProgressStore } from './listenStore';
import { selectIsActive } from './PlaybackState';

/** Progress advances by at most 1.5 s per tick, so any other change is a seek. */
const MAX_TICK_S = 2;

/** Shows Listen on the lock screen, and applies the system's commands and interruptions to it. */
export function connectSystemControls(
  audioSession: AudioSession,
  serverUrl: string,
  listenStore: ListenStore,
  progressStore: ProgressStore,
): void {
  let unsubscribeFromEvents: Unsubscribe | null = null;
  let isPausedByInterruption = false;

  function handleEvent(event: AudioEvent): void {
    const listen = listenStore.getState();
    switch (event.type) {
      case 'play':
        return listen.resumePlayback();
      case 'pause':
      case 'outputDisconnected':
        isPausedByInterruption = false;
        return listen.pausePlayback();
      case 'stop':
        return listen.stopPlayback();
      case 'next':
        // An open section must end without a look at the screen.
        return listen.section?.segment?.isOpenEnded
          ? listen.skipToNextSection()
          : listen.skipToNext();
      case 'previous':
        return listen.skipToPrevious();
      case 'seek':
        return listen.seekToPosition(event.positionS);
      case 'interruptionBegan':
        isPausedByInterruption ||= selectIsActive(listen);
        return listen.pausePlayback();
      case 'interruptionEnded':
        if (isPausedByInterruption && event.shouldResume) {
          listen.resumePlayback();
        }
        isPausedByInterruption = false;
    }
  }

  function updateNowPlaying(): void {
    const listen = listenStore.getState();
    const { item } = listen;
    if (item && listen.playlist) {
      unsubscribeFromEvents ??= audioSession.subscribe(handleEvent);
      const { title, artist } = describeItem(
        item,
        listen.playlist,
        listen.mode,
      );
      const artUrl = item.track?.artUrl;
      audioSession.setNowPlaying({
        title,
        artist: listen.section?.segment
          ? `${listen.section.title} · ${artist}`
          : artist,
        album: listen.playlist.title,
        artUrl: artUrl ? resolveUrl(serverUrl, artUrl) : null,
        durationS: listen.durationS,
        positionS: progressStore.getState().positionS,
        isPlaying: selectIsActive(listen),
      });
    } else if (unsubscribeFromEvents) {
      unsubscribeFromEvents();
      unsubscribeFromEvents = null;
      audioSession.setNowPlaying(null);
    }
  }

  listenStore.subscribe(({ status }) => {
    isPausedByInterruption &&= status === 'paused';
    updateNowPlaying();
  });
  progressStore.subscribe(({ positionS }, previous) => {
    const changeS = positionS - previous.positionS;
    if (changeS < 0 || changeS > MAX_TICK_S) {
      updateNowPlaying();
    }
  });
}
