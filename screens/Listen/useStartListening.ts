import { useNavigation } from '@react-navigation/native';
import type { PlaybackMode } from '../../domain/playback/playbackMode';
import type { Navigation } from '../../navigation/routes';
import type { ListenPlaylist } from '../../stores/player/ListenState';
import { useStores } from '../../stores/StoresContext';

/**
 * Returns a function that plays a playlist and opens Listen. Call it from a press handler, because
 * a browser starts audio only then. A playlist that is already in the player continues.
 */
export function useStartListening(): (
  playlist: ListenPlaylist,
  mode?: PlaybackMode,
) => void {
  const navigation = useNavigation<Navigation>();
  const { player } = useStores();
  return (playlist, mode) => {
    const listen = player.listen.getState();
    const isInPlayer =
      playlist.id === undefined
        ? playlist === listen.playlist
        : playlist.id === listen.playlist?.id;
    if (!isInPlayer || !listen.item) {
      listen.startPlaylist(playlist, mode);
    } else if (mode) {
      listen.selectMode(mode);
    } else {
      listen.resumePlayback();
    }
    navigation.navigate('Listen');
  };
}
