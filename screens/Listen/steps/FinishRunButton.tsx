import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { hasSummary } from '../../../domain/steps/RunLog';
import { useStores } from '../../../stores/StoresContext';

/** A playlist outlasts its run, so a pause offers to end it. */
export function FinishRunButton(): ReactElement | null {
  const navigation = useNavigation();
  const { player, steps } = useStores();
  const isPaused = useStore(player.listen, state => state.status === 'paused');
  const canFinish = useStore(steps, state => hasSummary(state.log));

  function finishRun(): void {
    navigation.goBack();
    player.listen.getState().stopPlayback();
  }

  return isPaused && canFinish ? (
    <Button icon="flag-checkered" label="Finish run" onPress={finishRun} />
  ) : null;
}
