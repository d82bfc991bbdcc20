import { useNavigation } from '@react-navigation/native';
import { convertToSong } from '../../domain/music/convertToSong';
import { isEligibleSong } from '../../domain/music/deviceSongStatus';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useSelectMusicSource } from './useSelectMusicSource';

/** Makes Build draw from this device, or opens My music while the device has no usable song. */
export function useSelectDeviceMusic(): () => Promise<void> {
  const navigation = useNavigation<Navigation>();
  const { deviceMusic } = useStores();
  const selectSource = useSelectMusicSource();
  return async () => {
    await deviceMusic.getState().loadLibrary();
    const songs = deviceMusic.getState().songs.filter(isEligibleSong);
    if (songs.length > 0) {
      selectSource('device', songs.map(convertToSong));
    } else {
      navigation.navigate('MyMusic');
    }
  };
}
