import { CadenceEstimator } from '../../domain/steps/CadenceEstimator';
import { NO_STEPS, type StepEstimate } from '../../domain/steps/StepReading';
import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/ListenerSet';

export type StepServices = Pick<
  AppServices,
  'accelerometer' | 'permissionService'
>;

export type SensorProblem = 'permission_denied' | 'no_sensor';

interface StepListener {
  /** Called once for each second of samples. No timer is involved, because Android stops timers in the background. */
  onEstimate(estimate: StepEstimate): void;
  onProblem(problem: SensorProblem): void;
}

/** Requests the motion permission, which Safari allows only during a press, and starts the accelerometer. */
export function subscribeToSteps(
  { accelerometer, permissionService }: StepServices,
  listener: StepListener,
): Unsubscribe {
  const estimator = new CadenceEstimator();
  let isCancelled = false;
  let stopSensor: Unsubscribe | undefined;

  permissionService.requestPermission('motion').then(status => {
    if (isCancelled) {
      return;
    }
    if (status !== 'granted') {
      listener.onProblem(
        status === 'denied' ? 'permission_denied' : 'no_sensor',
      );
      return;
    }
    stopSensor = accelerometer.subscribe(event => {
      if (event.type === 'samples') {
        estimator
          .addSamples(event.samples)
          .forEach(reading => listener.onEstimate(reading));
      } else if (event.type === 'stopped') {
        listener.onEstimate(NO_STEPS);
      } else {
        listener.onProblem(event.type);
      }
    });
  });

  return () => {
    isCancelled = true;
    stopSensor?.();
  };
}
