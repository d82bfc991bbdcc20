import type { StretchNode } from 'signalsmith-stretch';
import stretchModuleUrl from 'signalsmith-stretch?url';
import type { SourceChain } from '../../services/audio/AudioGraph';

const SEMITONES_PER_OCTAVE = 12;
/** Half the library's default, which keeps drum hits sharp and the latency low. */
const BLOCK_DURATION_MS = 60;

interface PitchShifter {
  node: StretchNode;
  latencyS: number;
}

/**
 * Two pitch shifters: one for the current song and one for the next. They are reused, because the
 * browser never collects a running AudioWorklet processor.
 */
export class PitchShifterPool {
  private idleShifters: PitchShifter[] = [];
  private loading: Promise<void> | null = null;

  constructor(private readonly context: BaseAudioContext) {}

  /** Never rejects. After a failure, the next call tries again. */
  loadShifters(): Promise<void> {
    this.loading ??= Promise.all([this.createShifter(), this.createShifter()])
      .then(shifters => {
        this.idleShifters = shifters;
      })
      .catch(error => {
        this.loading = null;
        console.warn('Failed to load the pitch shifter', error);
      });
    return this.loading;
  }

  /** Without a shifter, as on an insecure origin, the tempo is right and the pitch follows it. */
  createStretchedSource(rate: number): SourceChain {
    const source = new AudioBufferSourceNode(this.context, {
      playbackRate: rate,
    });
    const shifter = this.idleShifters.shift();
    if (!shifter) {
      return { source, output: source, latencyS: 0 };
    }
    const { node, latencyS } = shifter;
    const semitones = -SEMITONES_PER_OCTAVE * Math.log2(rate);
    node.schedule({ active: true, semitones });
    source.connect(node);
    return {
      source,
      output: node,
      latencyS,
      releaseNodes: () => {
        node.schedule({ active: false, semitones: 0 });
        source.disconnect();
        node.disconnect();
        this.idleShifters.push(shifter);
      },
    };
  }

  private async createShifter(): Promise<PitchShifter> {
    const { default: createStretchNode } = await import('signalsmith-stretch');
    // The default is a blob: URL, which the content security policy forbids.
    createStretchNode.moduleUrl = stretchModuleUrl;
    const node = await createStretchNode(this.context);
    await node.configure({ blockMs: BLOCK_DURATION_MS });
    return { node, latencyS: await node.latency() };
  }
}
