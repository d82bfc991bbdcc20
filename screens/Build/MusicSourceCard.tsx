import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard } from '../../components/ListRow';
import { MusicSourceRow } from '../../components/MusicSourceRow';
import { isEligibleSong } from '../../domain/music/convertToSong';
import {
  getMusicSource,
  type MusicSource,
} from '../../domain/playlist/musicSource';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useSelectMusicSource } from './useSelectMusicSource';

/** Choosing the device while it has no usable song opens My music. */
export function MusicSourceCard(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { build, deviceMusic } = useStores();
  const selectSource = useSelectMusicSource();
  const source = useStore(build, state =>
    getMusicSource(state.settings.tuning),
  );

  async function selectDevice(): Promise<void> {
    await deviceMusic.getState().loadLibrary();
    const songs = deviceMusic.getState().songs.filter(isEligibleSong);
    if (songs.length > 0) {
      selectSource('device', songs);
    } else {
      navigation.navigate('MyMusic');
    }
  }

  function changeSource(nextSource: MusicSource): void {
    if (nextSource === 'device') {
      selectDevice();
    } else {
      selectSource(nextSource, []);
    }
  }

  return (
    <ListCard>
      <MusicSourceRow source={source} onChange={changeSource} />
    </ListCard>
  );
}
