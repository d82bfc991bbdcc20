import type { SwingTempo } from '../../model/swing';
import type { Unsubscribe } from '../../services/ListenerSet';
import type { SimulatedSwing } from './swingModel';

const REACTION_TIME_S = 0.3;
const TIMER_INTERVAL_MS = 50;

interface SwingInterval {
  swings: readonly SimulatedSwing[];
  startTimeS: number;
  endTimeS: number;
}

/** The golfer whom the fake sensors observe. It stands still until `startSwing` is called. */
export class FakeGolfer {
  observerCount = 0;
  private readonly swings: SimulatedSwing[] = [];
  private readonly originMs = Date.now();

  startSwing(swing: SwingTempo, delayS = 0): void {
    this.swings.push({
      ...swing,
      takeawayTimeS: this.getTimeS() + delayS + REACTION_TIME_S,
    });
  }

  /** Reports each period of `intervalS` when it has elapsed, also when the timer runs late. */
  observeIntervals(
    intervalS: number,
    listener: (interval: SwingInterval) => void,
  ): Unsubscribe {
    let startTimeS = this.getTimeS();
    const timer = setInterval(() => {
      while (startTimeS + intervalS <= this.getTimeS()) {
        const endTimeS = startTimeS + intervalS;
        listener({ swings: this.swings, startTimeS, endTimeS });
        startTimeS = endTimeS;
      }
    }, TIMER_INTERVAL_MS);
    this.observerCount += 1;
    return () => {
      clearInterval(timer);
      this.observerCount -= 1;
    };
  }

  private getTimeS(): number {
    return (Date.now() - this.originMs) / 1000;
  }
}
