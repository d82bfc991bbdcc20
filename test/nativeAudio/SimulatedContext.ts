/** An AudioContext of react-native-audio-api that follows gains and positions, and renders no samples. */
const SAMPLE_RATE_HZ = 100;
const SONG_DURATION_S = 30;

class Param {
  private events: { value: number; timeS: number }[] = [];

  constructor(public value: number) {}

  setValueAtTime(value: number, timeS: number) {
    this.events.push({ value, timeS });
  }

  /** A ramp takes effect at its end. */
  linearRampToValueAtTime(value: number, timeS: number) {
    this.setValueAtTime(value, timeS);
  }

  cancelScheduledValues(timeS: number) {
    this.events = this.events.filter(event => event.timeS < timeS);
  }

  getValue(timeS: number) {
    return (
      this.events.filter(event => event.timeS <= timeS).at(-1)?.value ??
      this.value
    );
  }
}

/** Serves as every kind of node. */
class GraphNode {
  readonly gain = new Param(1);
  readonly frequency = new Param(440);
  readonly playbackRate = new Param(1);
  output: GraphNode | null = null;
  startTimeS = Infinity;
  stopTimeS = Infinity;
  onEnded: (() => void) | null = null;

  connect(output: GraphNode) {
    this.output = output;
  }

  start(timeS: number) {
    this.startTimeS = timeS;
  }

  stop(timeS: number) {
    this.stopTimeS = timeS;
  }

  enqueueBuffer() {}

  getTotalGain(timeS: number): number {
    return this.gain.getValue(timeS) * (this.output?.getTotalGain(timeS) ?? 1);
  }
}

export class SimulatedContext {
  readonly destination = new GraphNode();
  currentTime = 0;
  /** A failed stream never recovers, and the library sends no event for it. */
  isStreamDead = false;
  private isRunning = false;
  private readonly oscillators = new Set<GraphNode>();
  private readonly sources: GraphNode[] = [];

  constructor(private readonly canStartStream: () => boolean) {}

  async resume() {
    this.isStreamDead ||= !this.canStartStream();
    if (this.isStreamDead) {
      throw new Error('Failed to resume audio context.');
    }
    this.isRunning = true;
  }

  async suspend() {
    this.isRunning = false;
  }

  async close() {
    this.isStreamDead = true;
  }

  async decodeAudioData() {
    return this.createBuffer(
      1,
      SONG_DURATION_S * SAMPLE_RATE_HZ,
      SAMPLE_RATE_HZ,
    );
  }

  /** The samples are at the player's target level. */
  createBuffer(numberOfChannels: number, length: number, sampleRate: number) {
    const samples = new Float32Array(length).fill(0.16);
    return {
      numberOfChannels,
      length,
      sampleRate,
      duration: length / sampleRate,
      getChannelData: () => samples,
    };
  }

  createGain() {
    return new GraphNode();
  }

  createOscillator() {
    const oscillator = new GraphNode();
    this.oscillators.add(oscillator);
    return oscillator;
  }

  createBufferQueueSource() {
    const source = new GraphNode();
    this.sources.push(source);
    return source;
  }

  advanceClock(durationS: number) {
    if (!this.isRendering()) {
      return;
    }
    this.currentTime += durationS;
    for (const oscillator of [...this.oscillators]) {
      if (oscillator.stopTimeS <= this.currentTime) {
        this.oscillators.delete(oscillator);
        oscillator.onEnded?.();
      }
    }
  }

  listAudibleMusic() {
    const timeS = this.currentTime;
    return this.sources
      .filter(source => source.startTimeS <= timeS && timeS < source.stopTimeS)
      .map(source => ({
        gain: Number(source.getTotalGain(timeS).toFixed(3)),
        rate: source.playbackRate.getValue(timeS),
      }))
      .filter(({ gain }) => gain > 0 && this.isRendering());
  }

  private isRendering() {
    return this.isRunning && !this.isStreamDead;
  }
}
