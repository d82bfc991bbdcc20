import { useToasts } from '../../components/useToasts';
import {
  suggestTargetBpm,
  type SourceSong,
} from '../../domain/music/suggestTargetBpm';
import {
  createSourceFields,
  type MusicSource,
} from '../../domain/playlist/musicSource';
import { useStores } from '../../stores/StoresContext';

/** Sets the music that Build draws from. A steady tempo that `songs` cannot fill moves to one that they can. */
export function useSelectMusicSource(): (
  source: MusicSource,
  songs: SourceSong[],
) => void {
  const { showToast } = useToasts();
  const { build } = useStores();
  return (source, songs) => {
    const { settings, updateSettings } = build.getState();
    const { mode, isShaped, targetBpm, tuning } = settings;
    const suggestedBpm =
      mode === 'tempo' && !isShaped
        ? suggestTargetBpm(songs, settings)
        : targetBpm;
    updateSettings({
      targetBpm: suggestedBpm,
      tuning: { ...tuning, ...createSourceFields(source) },
    });
    if (suggestedBpm !== targetBpm) {
      showToast(`Set to ${suggestedBpm} BPM, where you have more music`, {
        label: `Keep ${targetBpm}`,
        onPress: () => updateSettings({ targetBpm }),
      });
    }
  };
}
