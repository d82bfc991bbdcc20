import type { AudioEvent, NowPlaying } from '../../services/AudioPlayer';

const COMMAND_ACTIONS = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['stop', 'stop'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
] as const;

/** Absent in the Android WebView, where other apps open a share link. */
const { mediaSession } = navigator as Partial<Navigator>;

/** Sends media keys and the browser's media controls to `listener`. */
export function setMediaActionListener(
  listener: (event: AudioEvent) => void,
): void {
  if (!mediaSession) {
    return;
  }
  for (const [action, type] of COMMAND_ACTIONS) {
    mediaSession.setActionHandler(action, () => listener({ type }));
  }
  mediaSession.setActionHandler('seekto', ({ seekTime = 0 }) =>
    listener({ type: 'seek', positionS: seekTime }),
  );
}

export function setNowPlaying(nowPlaying: NowPlaying | null): void {
  if (!mediaSession) {
    return;
  }
  if (!nowPlaying) {
    mediaSession.metadata = null;
    mediaSession.playbackState = 'none';
    return;
  }
  const { title, artist, album, artUrl, durationS, positionS } = nowPlaying;
  mediaSession.metadata = new MediaMetadata({
    title,
    artist,
    album,
    artwork: artUrl === null ? [] : [{ src: artUrl }],
  });
  mediaSession.playbackState = nowPlaying.isPlaying ? 'playing' : 'paused';
  mediaSession.setPositionState({
    duration: durationS,
    position: Math.min(positionS, durationS),
  });
}
