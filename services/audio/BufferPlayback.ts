import type { FadeOut } from '../../domain/playback/Voice';
import type { ClipPlayback, ClipSchedule } from '../AudioPlayer';
import type { Unsubscribe } from '../ListenerSet';
import type {
  AudioGraph,
  DecodedBuffer,
  GainNode,
  SourceChain,
} from './AudioGraph';
import type { MusicVolume } from './MusicVolume';

/** The shortest ramp that makes no audible pop. */
export const MIN_RAMP_S = 0.002;
/** The audio thread renders ahead of `currentTime`, so it starts a nearer sound late. */
const RENDER_MARGIN_S = 0.03;
const SOURCE_CROSSFADE_S = 0.02;
const GAIN_RAMP_S = 0.15;

/** A running source, and the node that fades it in. */
interface Source extends SourceChain {
  envelope: GainNode;
}

/** One buffer on the graph. Each envelope has its own gain node, so that a change of one leaves the others. */
export class BufferPlayback implements ClipPlayback {
  private readonly fadeOutNode: GainNode;
  private readonly unsubscribeFromVolume: Unsubscribe;
  private readonly sources: Source[] = [];

  constructor(
    private readonly graph: AudioGraph,
    private readonly buffer: DecodedBuffer,
    private readonly schedule: ClipSchedule,
    bufferGain: number,
    musicVolume: MusicVolume,
  ) {
    const { context } = graph;
    this.fadeOutNode = context.createGain();
    const volumeNode = context.createGain();
    volumeNode.gain.value = bufferGain * musicVolume.getGain();
    this.fadeOutNode.connect(volumeNode);
    volumeNode.connect(context.destination);
    this.unsubscribeFromVolume = musicVolume.changes.subscribe(previousGain =>
      rampGain(
        volumeNode,
        [bufferGain * previousGain, bufferGain * musicVolume.getGain()],
        context.currentTime + RENDER_MARGIN_S,
        GAIN_RAMP_S,
      ),
    );
    this.addSource(schedule);
  }

  changeRate(rate: number, timeS: number): void {
    const source = this.sources[this.sources.length - 1];
    if (source.changeRate) {
      source.changeRate(rate, timeS);
      return;
    }
    // The first source has no time stretcher, so a source with one replaces it at the same position.
    const { startTimeS, offsetS } = this.schedule;
    const audibleTimeS = this.addSource({
      startTimeS: timeS,
      offsetS: offsetS + timeS - startTimeS,
      rate,
      fadeInS: SOURCE_CROSSFADE_S,
    });
    rampGain(source.envelope, [1, 0], audibleTimeS, SOURCE_CROSSFADE_S);
  }

  setFadeOut(fadeOut: FadeOut | null): void {
    const nowS = this.graph.context.currentTime;
    this.fadeOutNode.gain.cancelScheduledValues(0);
    this.fadeOutNode.gain.setValueAtTime(1, nowS);
    if (fadeOut) {
      const startTimeS = Math.max(
        fadeOut.endTimeS - fadeOut.durationS,
        nowS + MIN_RAMP_S,
      );
      rampGain(
        this.fadeOutNode,
        [1, 0],
        startTimeS,
        fadeOut.endTimeS - startTimeS,
      );
    }
  }

  cancel(): void {
    this.unsubscribeFromVolume();
    this.sources.forEach(source => source.releaseSource());
  }

  /** Returns the time from which the source is heard. */
  private addSource({
    startTimeS,
    offsetS,
    rate,
    fadeInS,
  }: ClipSchedule): number {
    const { context } = this.graph;
    // This can copy the samples, which takes time, so the clock is read afterwards.
    const chain = this.graph.createSource(this.buffer, rate);
    const audibleTimeS = Math.max(
      startTimeS,
      context.currentTime + RENDER_MARGIN_S + chain.latencyS,
    );

    const envelope = context.createGain();
    envelope.gain.value = 0;
    rampGain(
      envelope,
      [0, 1],
      audibleTimeS,
      startTimeS + fadeInS - audibleTimeS,
    );
    chain.output.connect(envelope);
    envelope.connect(this.fadeOutNode);

    chain.startSource(
      audibleTimeS - chain.latencyS,
      offsetS + (audibleTimeS - startTimeS) * rate,
    );
    this.sources.push({ ...chain, envelope });
    return audibleTimeS;
  }
}

/** Replaces what was scheduled from `startTimeS` on. */
function rampGain(
  { gain }: GainNode,
  [startGain, endGain]: [number, number],
  startTimeS: number,
  durationS: number,
): void {
  gain.cancelScheduledValues(startTimeS);
  gain.setValueAtTime(startGain, startTimeS);
  gain.linearRampToValueAtTime(
    endGain,
    startTimeS + Math.max(durationS, MIN_RAMP_S),
  );
}
