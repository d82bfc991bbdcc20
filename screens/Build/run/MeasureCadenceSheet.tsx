import { useRef, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet, type SheetHandle } from '../../../components/Sheet';
import { CadenceCard } from '../../../components/steps/CadenceCard';
import { SensorNotice } from '../../../components/steps/SensorNotice';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useSuccessHaptic } from '../../../components/useSuccessHaptic';
import type { StepEstimate } from '../../../domain/steps/StepReading';
import { useCadenceMeasurement } from '../../../stores/steps/useCadenceMeasurement';
import { useGoalCadence } from '../../../stores/steps/useGoalCadence';
import { Body } from '../../../theme/text';

const CAPTIONS: Record<StepEstimate['gait'], string> = {
  none: 'Start jogging',
  walk: 'steps a minute · speed up to a jog',
  run: 'steps a minute · keep going',
};

interface MeasureCadenceSheetProps {
  /** The alternative when the sensor is missing or denied. Runs after `onClose`. */
  onEnterCadence(): void;
  onClose(): void;
}

export function MeasureCadenceSheet({
  onEnterCadence,
  onClose,
}: MeasureCadenceSheetProps): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  const { status, estimate, fraction, cadenceSpm, startMeasurement } =
    useCadenceMeasurement();
  const { paceText, saveCadence } = useGoalCadence();
  useAnnouncement(
    status === 'complete' ? `${cadenceSpm} steps a minute` : null,
  );
  useSuccessHaptic(status === 'complete');

  function acceptCadence(): void {
    if (saveCadence(cadenceSpm)) {
      onClose();
    }
  }

  function renderContent(): ReactElement {
    switch (status) {
      case 'ready':
        return (
          <EmptyState
            illustration="run"
            title="Jog for 20 seconds"
            message={`Run at about ${paceText}, with your phone unlocked in your hand, pocket or armband. A chime tells you when to stop.`}
          />
        );
      case 'measuring':
        return (
          <CadenceCard
            cadenceSpm={estimate.cadenceSpm}
            caption={CAPTIONS[estimate.gait]}
          >
            <ProgressBar label="Measuring" fraction={fraction} />
          </CadenceCard>
        );
      case 'complete':
        return (
          <>
            <CadenceCard cadenceSpm={cadenceSpm} caption="steps a minute" />
            <Body $color="textSecondary">
              Use it as your cadence at {paceText}, and new run playlists will
              match your stride.
            </Body>
          </>
        );
      default:
        return <SensorNotice problem={status} onRetry={startMeasurement} />;
    }
  }

  function renderFooter(): ReactElement {
    if (status === 'ready') {
      return (
        <Button variant="primary" label="Start" onPress={startMeasurement} />
      );
    }
    if (status === 'measuring') {
      return <Button label="Cancel" onPress={onClose} />;
    }
    if (status !== 'complete') {
      return (
        <Button
          variant="primary"
          label="Enter my cadence"
          onPress={() => sheetRef.current?.closeSheet(onEnterCadence)}
        />
      );
    }
    return (
      <ButtonRow>
        <Button grow label="Measure again" onPress={startMeasurement} />
        <Button
          grow
          variant="primary"
          label={`Use ${cadenceSpm}`}
          onPress={acceptCadence}
        />
      </ButtonRow>
    );
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Measure my cadence"
      footer={renderFooter()}
      // A touch in a pocket must not discard the measurement.
      hasUnsavedInput={fraction > 0}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
