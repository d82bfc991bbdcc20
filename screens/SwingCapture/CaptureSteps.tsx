import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { useServices } from '../../services/ServicesContext';
import {
  useSwingCapture,
  type SwingCaptureBinding,
} from '../../stores/golf/useSwingCapture';
import { AttemptStep } from './AttemptStep';
import type { CaptureStepProps } from './CaptureLayout';
import { PROBLEM_EXPLANATIONS } from './captureText';
import { ProblemStep } from './ProblemStep';
import { ReviewStep } from './ReviewStep';

/** Runs one capture, and asks before its swings are discarded. */
export function CaptureSteps({
  isFocused,
  isSaved,
  ...props
}: CaptureStepProps & { isFocused: boolean; isSaved: boolean }): ReactElement {
  const binding = useSwingCapture(props.method, props.kind, isFocused);
  const hasSwings = useStore(binding.capture.store, state =>
    state.swings.some(swing => swing !== null),
  );
  return (
    <>
      <PhaseStep {...props} {...binding} />
      <DiscardChangesGuard hasChanges={hasSwings && !isSaved} />
    </>
  );
}

function PhaseStep({
  capture,
  onCameraEvent,
  ...props
}: CaptureStepProps & SwingCaptureBinding): ReactElement {
  const { method } = props;
  const { permissionService } = useServices();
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
