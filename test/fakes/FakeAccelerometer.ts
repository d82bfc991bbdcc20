import { StepGenerator, type Movement } from '../../dev/steps/StepGenerator';
import type { AccelerationSample } from '../../domain/steps/AccelerationSample';
import { ListenerSet, type Unsubscribe } from '../../services/ListenerSet';
import type { Accelerometer, SensorEvent } from '../../services/MotionSource';

export class FakeAccelerometer implements Accelerometer {
  subscriberCount = 0;
  readonly events = new ListenerSet<SensorEvent<AccelerationSample>>();
  private readonly generator = new StepGenerator();

  subscribe(
    listener: (event: SensorEvent<AccelerationSample>) => void,
  ): Unsubscribe {
    const unsubscribe = this.events.subscribe(listener);
    this.subscriberCount += 1;
    return () => {
      unsubscribe();
      this.subscriberCount -= 1;
    };
  }

  /** Delivers `durationS` of samples synchronously. */
  emitMovement(movement: Movement, durationS: number): void {
    for (const sample of this.generator.generateSamples(movement, durationS)) {
      this.events.emit({ type: 'samples', samples: [sample] });
    }
  }
}
