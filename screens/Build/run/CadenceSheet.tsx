import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Stepper } from '../../../components/Stepper';
import { MAX_CADENCE_SPM, MIN_CADENCE_SPM } from '../../../domain/run/cadence';
import { Body } from '../../../theme/text';

interface CadenceSheetProps {
  cadenceSpm: number;
  /** The pace at which a saved cadence applies. */
  paceText: string;
  isClearable: boolean;
  /** Null returns to the estimate. */
  onSave(cadenceSpm: number | null): void;
  onClose(): void;
}

export function CadenceSheet({
  cadenceSpm,
  paceText,
  isClearable,
  onSave,
  onClose,
}: CadenceSheetProps): ReactElement {
  const [draftSpm, setDraftSpm] = useState(cadenceSpm);

  function saveCadence(value: number | null): void {
    onSave(value);
    onClose();
  }

  return (
    <Sheet
      title="Cadence"
      hasUnsavedInput={draftSpm !== cadenceSpm}
      onClose={onClose}
      footer={
        <ButtonRow>
          {isClearable && (
            <Button label="Use estimate" onPress={() => saveCadence(null)} />
          )}
          <Button
            grow
            variant="primary"
            label="Save"
            onPress={() => saveCadence(draftSpm)}
          />
        </ButtonRow>
      }
    >
      <Body $color="textSecondary">
        Steps per minute at {paceText}, both feet. Your own number replaces the
        estimate, and shifts every section of a workout.
      </Body>
      <Stepper
        label="Cadence"
        size="result"
        value={draftSpm}
        min={MIN_CADENCE_SPM}
        max={MAX_CADENCE_SPM}
        onChange={setDraftSpm}
      />
    </Sheet>
  );
}
