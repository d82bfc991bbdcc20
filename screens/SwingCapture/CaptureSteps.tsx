import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { useSwingCapture } from '../../stores/golf/useSwingCapture';
import { AttemptStep } from './AttemptStep';
import type { CaptureStepProps } from './CaptureFrame';
import { PROBLEM_EXPLANATIONS } from './captureText';
import { ProblemStep } from './ProblemStep';
import { ReviewStep } from './ReviewStep';

/** Runs one capture, and shows the step for its phase. */
export function CaptureSteps({
  isFocused,
  ...props
}: CaptureStepProps & { isFocused: boolean }): ReactElement {
  const { method, kind } = props;
  const { permissionService } = useServices();
  const { capture, onCameraEvent } = useSwingCapture(method, kind, isFocused);
  const phase = useStore(capture.store, state => state.phase);

  if (phase.name === 'complete') {
    return <ReviewStep {...props} capture={capture} />;
  }
  if (phase.name !== 'blocked') {
    return (
      <AttemptStep {...props} capture={capture} onCameraEvent={onCameraEvent} />
    );
  }
  // The permission of a watch is not in the settings of the phone app.
  const canOpenSettings =
    phase.problem === 'permission_denied' &&
    method !== 'watch' &&
    permissionService.openSettings !== undefined;
  return (
    <ProblemStep
      {...props}
      explanation={PROBLEM_EXPLANATIONS[method][phase.problem]}
      action={
        canOpenSettings
          ? { label: 'Open Settings', onPress: capture.openSettings }
          : { label: 'Try again', onPress: capture.activateCapture }
      }
    />
  );
}
