import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Stepper } from '../../../components/Stepper';
import { Caption } from '../../../theme/text';

const MAX_FINISH_TIME_MIN = 24 * 60;

interface FinishTimeFormProps {
  initialTimeS: number;
  onSubmit(finishTimeS: number): void;
}

export function FinishTimeForm({
  initialTimeS,
  onSubmit,
}: FinishTimeFormProps): ReactElement {
  const [timeMin, setTimeMin] = useState(
    Math.max(1, Math.round(initialTimeS / 60)),
  );
  return (
    <>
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
    </>
  );
}
