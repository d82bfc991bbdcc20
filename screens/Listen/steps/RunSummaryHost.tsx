import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { StatisticRow } from '../../../components/StatisticRow';
import { CadenceCard } from '../../../components/steps/CadenceCard';
import { useToasts } from '../../../components/useToasts';
import { calculateMeanCadence } from '../../../domain/steps/RunLog';
import type { RunSummary } from '../../../stores/steps/stepStore';
import { useGoalCadence } from '../../../stores/steps/useGoalCadence';
import { useStores } from '../../../stores/StoresContext';
import { Body } from '../../../theme/text';
import { describeRun } from './describeSteps';

/** Shows the summary on any screen, because the mini player can also end a run. */
export function RunSummaryHost(): ReactElement | null {
  const { steps } = useStores();
  const summary = useStore(steps, state => state.summary);
  return (
    summary && (
      <RunSummarySheet {...summary} onClose={steps.getState().dismissSummary} />
    )
  );
}

function RunSummarySheet({
  log,
  isSteady,
  onClose,
}: RunSummary & { onClose(): void }): ReactElement {
  const { goalCadenceSpm, paceText, saveCadence } = useGoalCadence();
  const { showToast } = useToasts();
  const cadenceSpm = calculateMeanCadence(log);
  const { running, steps, inStep } = describeRun(log);
  const canKeepCadence = isSteady && cadenceSpm !== goalCadenceSpm;

  function keepCadence(): void {
    if (saveCadence(cadenceSpm)) {
      onClose();
      showToast(`Your cadence is now ${cadenceSpm}`);
    }
  }

  const footer = canKeepCadence ? (
    <ButtonRow>
      <Button grow label="Not now" onPress={onClose} />
      <Button
        grow
        variant="primary"
        label={`Keep ${cadenceSpm}`}
        onPress={keepCadence}
      />
    </ButtonRow>
  ) : (
    <Button variant="primary" label="Done" onPress={onClose} />
  );
  return (
    <Sheet title="Your run" footer={footer} onClose={onClose}>
      <CadenceCard cadenceSpm={cadenceSpm} caption="steps a minute on average">
        <StatisticRow statistics={[running, steps, inStep]} />
      </CadenceCard>
      {canKeepCadence && (
        <Body $color="textSecondary">
          Your cadence at {paceText} is set to {goalCadenceSpm}. Keep{' '}
          {cadenceSpm} instead for your next run playlists?
        </Body>
      )}
    </Sheet>
  );
}
