import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Stepper } from '../../../components/Stepper';
import { Caption } from '../../../theme/text';

const MAX_FINISH_TIME_MIN = 24 * 60;

interface FinishTimeSheetProps extends PropsWithChildren {
  initialTimeS: number;
  onSubmit(finishTimeS: number): void;
  onClose(): void;
}

export function FinishTimeSheet({
  initialTimeS,
  onSubmit,
  onClose,
  children,
}: FinishTimeSheetProps): ReactElement {
  const initialTimeMin = Math.max(1, Math.round(initialTimeS / 60));
  const [timeMin, setTimeMin] = useState(initialTimeMin);
  return (
    <Sheet
      title="How long will you ride?"
      hasUnsavedInput={timeMin !== initialTimeMin}
      onClose={onClose}
    >
      <Stepper
        label="Finish time"
        size="result"
        value={timeMin}
        min={1}
        max={MAX_FINISH_TIME_MIN}
        onChange={setTimeMin}
      />
      <Caption $align="center">minutes</Caption>
      <Button
        variant="primary"
        label="Use this time"
        onPress={() => onSubmit(timeMin * 60)}
      />
      {children}
    </Sheet>
  );
}
