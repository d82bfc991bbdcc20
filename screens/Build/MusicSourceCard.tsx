import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard } from '../../components/ListRow';
import { MusicSourceRow } from '../../components/MusicSourceRow';
import {
  getMusicSource,
  type MusicSource,
} from '../../domain/playlist/musicSource';
import { useStores } from '../../stores/StoresContext';
import { useSelectDeviceMusic } from './useSelectDeviceMusic';
import { useSelectMusicSource } from './useSelectMusicSource';

export const MusicSourceCard = memo(
  function MusicSourceCardView(): ReactElement {
    const { build } = useStores();
    const selectDeviceMusic = useSelectDeviceMusic();
    const selectSource = useSelectMusicSource();
    const source = useStore(build, state =>
      getMusicSource(state.settings.tuning),
    );

    function changeSource(nextSource: MusicSource): void {
      if (nextSource === 'device') {
        selectDeviceMusic();
      } else {
        selectSource(nextSource, []);
      }
    }

    return (
      <ListCard>
        <MusicSourceRow source={source} onChange={changeSource} />
      </ListCard>
    );
  },
);
