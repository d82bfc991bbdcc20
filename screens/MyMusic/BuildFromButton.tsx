import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { SourceSong } from '../../domain/music/suggestTargetBpm';
import type { MusicSource } from '../../domain/playlist/musicSource';
import type { Navigation } from '../../navigation/routes';
import { useSelectMusicSource } from '../Build/useSelectMusicSource';

interface BuildFromButtonProps {
  label: string;
  source: MusicSource;
  /** Returns the songs of `source` that a playlist can use. */
  listSongs(): SourceSong[];
}

/** Opens Build with `source` selected. It belongs in a ButtonRow. */
export function BuildFromButton({
  label,
  source,
  listSongs,
}: BuildFromButtonProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const selectSource = useSelectMusicSource();

  function openBuild(): void {
    selectSource(source, listSongs());
    navigation.popTo('Tabs', { screen: 'Build' });
  }

  return <Button grow variant="primary" label={label} onPress={openBuild} />;
}
