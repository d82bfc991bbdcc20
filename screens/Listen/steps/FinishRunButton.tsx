import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { hasSummary } from '../../../domain/steps/RunLog';
import { useStores } from '../../../stores/StoresContext';

/** A playlist outlasts its run, so a pause offers to end it. */
export function useCanFinishRun(): boolean {
  const { player, steps } = useStores();
  const isPaused = useStore(player.listen, state => state.status === 'paused');
  const hasRun = useStore(steps, state => hasSummary(state.log));
  return isPaused && hasRun;
}

export function FinishRunButton(): ReactElement {
  const navigation = useNavigation();
  const { player } = useStores();

  function finishRun(): void {
    navigation.goBack();
    player.listen.getState().stopPlayback();
  }

  return (
    <Button icon="flag-checkered" label="Finish run" onPress={finishRun} />
  );
}
