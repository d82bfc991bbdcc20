import { findNextBeatS } from './BeatGrid';
import type { ItemPlan } from './planItem';

/** A crossfade lasts this long, and then until the next beat. */
const MIN_CROSSFADE_S = 0.25;

/** What to play, and from where. */
export interface VoiceRequest {
  /** Null when only tones sound. */
  url: string | null;
  plan: ItemPlan;
  offsetS: number;
  rate: number;
}

export interface FadeOut {
  endTimeS: number;
  durationS: number;
}

/** From `timeS`, the position advances from `positionS` at `rate`. */
interface RateSpan {
  timeS: number;
  positionS: number;
  rate: number;
}

/** One item on the audio clock. It converts between clock times and positions in the recording. */
export class Voice {
  /** Null while the voice has no planned end. */
  fadeOut: FadeOut | null = null;
  private span: RateSpan;
  private previousSpan: RateSpan;

  /** The voice fades in until `entryTimeS`, and its tones start then. */
  constructor(
    public request: VoiceRequest,
    readonly entryTimeS: number,
    readonly fadeInS = 0,
  ) {
    const { offsetS, rate } = request;
    this.span = { timeS: entryTimeS - fadeInS, positionS: offsetS, rate };
    this.previousSpan = this.span;
  }

  /** Changes the beats and the end, without interrupting the audio. */
  replacePlan(plan: ItemPlan): void {
    this.request = { ...this.request, plan };
  }

  /** Returns the latest rate, and the time from which it applies. */
  getRateSpan(): RateSpan {
    return this.span;
  }

  /** The previous change must have taken effect. */
  changeRate(rate: number, timeS: number): void {
    const positionS = this.getPositionS(timeS);
    this.previousSpan = this.span;
    this.span = { timeS, positionS, rate };
  }

  getPositionS(timeS: number): number {
    const span = timeS < this.span.timeS ? this.previousSpan : this.span;
    return span.positionS + (timeS - span.timeS) * span.rate;
  }

  getTimeS(positionS: number): number {
    const span =
      positionS < this.span.positionS ? this.previousSpan : this.span;
    return span.timeS + (positionS - span.positionS) / span.rate;
  }

  findNextBeatTimeS(timeS: number): number {
    return this.getTimeS(
      findNextBeatS(this.request.plan.grid, this.getPositionS(timeS)),
    );
  }
}

/** Returns the duration of a fade-in from `offsetS` that ends on a beat. */
export function calculateCrossfadeS({
  plan,
  offsetS,
  rate,
}: VoiceRequest): number {
  return (findNextBeatS(plan.grid, offsetS + MIN_CROSSFADE_S) - offsetS) / rate;
}
