import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../../stores/StoresContext';
import { IdentificationResult } from './IdentificationResult';
import { ListenProblem, type ToolLinks } from './ListenProblem';
import { ListenStage } from './ListenStage';

export function ListenPanel(toolLinks: ToolLinks): ReactElement {
  const { identification } = useStores();
  const step = useStore(identification, state => state.step);

  // The cleanup runs when the user leaves the tab or selects another tool.
  useFocusEffect(
    useCallback(
      () => identification.getState().cancelRecording,
      [identification],
    ),
  );

  if (step.status === 'microphoneFailed') {
    return <ListenProblem problem={step.problem} {...toolLinks} />;
  }
  if (step.status !== 'done') {
    return <ListenStage step={step} />;
  }
  const { song, bpm, alternateBpm } = step.result;
  return bpm === null ? (
    <ListenProblem problem="noBeat" {...toolLinks} />
  ) : (
    <IdentificationResult
      song={song}
      measuredBpm={bpm}
      alternateBpm={alternateBpm}
    />
  );
}
