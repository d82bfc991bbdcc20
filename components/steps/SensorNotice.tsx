import type { ReactElement } from 'react';
import type { SensorProblem } from '../../stores/steps/subscribeToSteps';
import { Notice } from '../Notice';

interface SensorNoticeProps {
  problem: SensorProblem;
  onRetry(): void;
}

/** Only a browser can deny access: the phones have no permission for the accelerometer. */
const TEXTS: Record<SensorProblem, { message: string; detail: string }> = {
  permission_denied: {
    message: 'Motion access is off',
    detail:
      'Instep needs it to feel your steps. Allow motion for this site, or reopen your browser to be asked again.',
  },
  no_sensor: {
    message: 'No motion sensor',
    detail:
      "This device can't feel your steps. Open Instep on the phone that you run with.",
  },
};

export function SensorNotice({
  problem,
  onRetry,
}: SensorNoticeProps): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="cellphone-off"
      action={{ label: 'Try again', onPress: onRetry }}
      {...TEXTS[problem]}
    />
  );
}
