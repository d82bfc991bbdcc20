import { clampNumber } from '../../domain/math/clampNumber';
import {
  calculateCrossfadeS,
  Voice,
  type VoiceRequest,
} from '../../domain/playback/Voice';
import type { AudioScheduler } from '../../services/AudioPlayer';

/** Covers the latency of the time stretcher, so that a sound or a change of rate starts on time. */
export const START_DELAY_S = 0.16;
/** Sounds are scheduled this far ahead, so that a busy JavaScript thread delays none. */
export const LOOKAHEAD_S = 4;
/** Shorter than the next voice's fade-in, so that the level does not dip in a join. */
const JOIN_FADE_S = 0.1;
/** The fade of a voice that no other follows. */
const FINAL_FADE_S = 0.5;
/** A glide is a series of steps that are too small to hear singly. */
const MAX_RATE_STEP = 0.015;
const MIN_RATE_STEP_INTERVAL_S = 0.5;
const RATE_CHANGE_DELAY_S = 0.3;
/** A change of rate moves a planned join, which needs this long before its crossfade to be scheduled again. */
const JOIN_RESCHEDULE_MARGIN_S = 0.5;

/** The voices on the audio clock. It joins each to the next with a crossfade that ends on a beat of both. */
export class Mixer {
  /** Null while nothing sounds. */
  current: Voice | null = null;
  private outgoing: Voice | null = null;
  private incoming: Voice | null = null;

  constructor(
    private readonly audioClock: Pick<AudioScheduler, 'getCurrentTimeS'>,
  ) {}

  /** Returns at most two voices. */
  listVoices(): Voice[] {
    return [this.getOutgoing(), this.current, this.incoming].filter(
      voice => voice !== null,
    );
  }

  /** Makes `request` the current voice: by the planned join if that is due, or else on the next possible beat. */
  startVoice(request: VoiceRequest): void {
    const nowS = this.audioClock.getCurrentTimeS();
    const { incoming } = this;
    const audibleVoice = this.getOutgoing() ?? this.current;
    this.stopVoices();
    if (
      incoming &&
      isSameAudio(incoming.request, request) &&
      incoming.entryTimeS - incoming.fadeInS <= nowS
    ) {
      this.outgoing = audibleVoice;
      this.current = incoming;
    } else if (
      audibleVoice &&
      nowS < (audibleVoice.fadeOut?.endTimeS ?? Infinity)
    ) {
      const durationS = calculateCrossfadeS(request);
      const endTimeS = audibleVoice.findNextBeatTimeS(
        nowS + START_DELAY_S + durationS,
      );
      audibleVoice.fadeOut = { endTimeS, durationS: JOIN_FADE_S };
      this.outgoing = audibleVoice;
      this.current = new Voice(request, endTimeS, durationS);
    } else {
      this.current = new Voice(request, nowS + START_DELAY_S);
    }
  }

  /** Ends the current voice at `endTimeS`, where `request` takes over. A later call replaces the plan. */
  planJoin(request: VoiceRequest | null, endTimeS: number): void {
    const { current, incoming } = this;
    const isPlanned =
      request &&
      incoming?.entryTimeS === endTimeS &&
      isSameAudio(incoming.request, request);
    if (!current || isPlanned) {
      return;
    }
    current.fadeOut = null;
    this.incoming = null;
    const remainingS = endTimeS - this.audioClock.getCurrentTimeS();
    if (remainingS >= LOOKAHEAD_S || this.getOutgoing()) {
      return;
    }
    if (!request) {
      current.fadeOut = { endTimeS, durationS: FINAL_FADE_S };
    } else if (remainingS >= calculateCrossfadeS(request)) {
      current.fadeOut = { endTimeS, durationS: JOIN_FADE_S };
      this.incoming = new Voice(
        request,
        endTimeS,
        calculateCrossfadeS(request),
      );
    }
  }

  /** Takes one step towards `targetRate`. It waits during a join, whose beats a change would separate. */
  glideToRate(targetRate: number): void {
    if (!this.current || this.isJoining()) {
      return;
    }
    const nowS = this.audioClock.getCurrentTimeS();
    const { rate, timeS } = this.current.getRateSpan();
    if (rate !== targetRate && nowS >= timeS + MIN_RATE_STEP_INTERVAL_S) {
      this.current.changeRate(
        clampNumber(targetRate, rate - MAX_RATE_STEP, rate + MAX_RATE_STEP),
        nowS + RATE_CHANGE_DELAY_S,
      );
    }
  }

  stopVoices(): void {
    this.current = null;
    this.outgoing = null;
    this.incoming = null;
  }

  private isJoining(): boolean {
    const { incoming } = this;
    const crossfadeTimeS = incoming
      ? incoming.entryTimeS - incoming.fadeInS
      : Infinity;
    const remainingS = crossfadeTimeS - this.audioClock.getCurrentTimeS();
    return remainingS < JOIN_RESCHEDULE_MARGIN_S || this.getOutgoing() !== null;
  }

  private getOutgoing(): Voice | null {
    return this.current &&
      this.audioClock.getCurrentTimeS() < this.current.entryTimeS
      ? this.outgoing
      : null;
  }
}

function isSameAudio(first: VoiceRequest, second: VoiceRequest): boolean {
  return (
    first.url === second.url &&
    first.offsetS === second.offsetS &&
    first.plan.grid.bpm === second.plan.grid.bpm
  );
}
