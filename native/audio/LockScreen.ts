import { Image } from 'react-native';
import { PlaybackNotificationManager } from 'react-native-audio-api';
import type { NowPlaying } from '../../services/AudioPlayer';

/** Android starts with no control. iOS starts with all, and shows the skip pair instead of the track pair. */
const CONTROL_STATES = [
  ['play', true],
  ['pause', true],
  ['nextTrack', true],
  ['previousTrack', true],
  ['seekTo', true],
  ['skipForward', false],
  ['skipBackward', false],
] as const;

/** Now Playing on iOS. On Android, the media notification, whose foreground service keeps the app running. */
export class LockScreen {
  private hasControls = false;

  async setNowPlaying(nowPlaying: NowPlaying | null): Promise<void> {
    if (!nowPlaying) {
      this.hasControls = false;
      await PlaybackNotificationManager.hide();
      return;
    }
    const { title, artist, album, artUrl, isPlaying } = nowPlaying;
    await PlaybackNotificationManager.show({
      title,
      artist,
      album,
      // The library keeps the previous song's artwork unless it gets another.
      artwork: { uri: artUrl ?? getDefaultArtworkUri() },
      duration: nowPlaying.durationS,
      elapsedTime: nowPlaying.positionS,
      speed: isPlaying ? 1 : 0,
      state: isPlaying ? 'playing' : 'paused',
    });
    if (!this.hasControls) {
      for (const [control, isEnabled] of CONTROL_STATES) {
        await PlaybackNotificationManager.enableControl(control, isEnabled);
      }
      this.hasControls = true;
    }
  }
}

/** On iOS the library reads a bundled image by its path, and not by its file URL. */
function getDefaultArtworkUri(): string {
  const { uri } = Image.resolveAssetSource(require('./defaultArtwork.png'));
  return uri.startsWith('file://')
    ? decodeURI(uri.replace('file://', ''))
    : uri;
}
