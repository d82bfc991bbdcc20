import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../../stores/StoresContext';
import { IdentificationResult } from './IdentificationResult';
import { IdentificationProblem, type ToolLinks } from './IdentificationProblem';
import { IdentificationStage } from './IdentificationStage';

export function IdentificationPanel(toolLinks: ToolLinks): ReactElement {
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
    return <IdentificationProblem problem={step.problem} {...toolLinks} />;
  }
  if (step.status !== 'done') {
    return <IdentificationStage step={step} onOpenTap={toolLinks.onOpenTap} />;
  }
  const { song, bpm, alternateBpm } = step.result;
  return bpm === null ? (
    <IdentificationProblem problem="noBeat" {...toolLinks} />
  ) : (
    <IdentificationResult
      song={song}
      measuredBpm={bpm}
      alternateBpm={alternateBpm}
    />
  );
}
