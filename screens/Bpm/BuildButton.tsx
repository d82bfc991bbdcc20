import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { foldTargetBpm } from '../../domain/tempo/foldTargetBpm';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';

/** Opens Build at `bpm`, or at its nearest octave that a playlist can have. Disabled for null. */
export function BuildButton({ bpm }: { bpm: number | null }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { build } = useStores();
  const targetBpm = bpm === null ? null : foldTargetBpm(bpm);

  function openBuild(): void {
    if (targetBpm !== null) {
      build
        .getState()
        .updateSettings({ mode: 'tempo', isShaped: false, targetBpm });
      navigation.navigate('Tabs', { screen: 'Build' });
    }
  }

  return (
    <Button
      grow
      variant="primary"
      label={
        targetBpm === null ? 'Build at this tempo' : `Build at ${targetBpm} BPM`
      }
      disabled={targetBpm === null}
      onPress={openBuild}
    />
  );
}
