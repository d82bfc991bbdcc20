import type { StretchNode } from 'signalsmith-stretch';
import stretchModuleUrl from 'signalsmith-stretch?url';
import { waitForTimeout } from '../../domain/waitForTimeout';
import type { SourceChain } from '../../services/audio/AudioGraph';

/** The library never settles its promise when WebAssembly is disabled. */
const LOAD_TIMEOUT_MS = 5000;

interface Stretcher {
  node: StretchNode;
  latencyS: number;
}

/**
 * Two time stretchers: one for the current song and one for the next. They are reused, because the
 * browser never collects a running AudioWorklet processor.
 */
export class StretcherPool {
  private idleStretchers: Stretcher[] = [];
  private loading: Promise<void> | null = null;

  constructor(private readonly context: BaseAudioContext) {}

  /** Never rejects. After a failure, the next call tries again. */
  loadStretchers(): Promise<void> {
    this.loading ??= Promise.race([
      this.fillPool(),
      waitForTimeout(LOAD_TIMEOUT_MS),
    ]).catch(error => {
      this.loading = null;
      console.warn('Failed to load the time stretcher', error);
    });
    return this.loading;
  }

  /** Returns null when the stretchers have not loaded. */
  createSource(buffer: AudioBuffer, rate: number): SourceChain | null {
    const stretcher = this.idleStretchers.shift();
    if (!stretcher) {
      return null;
    }
    const { node, latencyS } = stretcher;
    // Copied here and transferred, so that the audio thread does no copying.
    const channels = Array.from(
      { length: buffer.numberOfChannels },
      (_, index) => buffer.getChannelData(index).slice(),
    );
    node.addBuffers(
      channels,
      channels.map(channel => channel.buffer),
    );
    return {
      output: node,
      latencyS,
      startSource(timeS, offsetS) {
        // The node compensates for its latency, but needs that long to reach full level.
        const input = offsetS - latencyS * rate;
        node.schedule({ active: true, output: timeS, input, rate });
      },
      changeRate: (nextRate, timeS) =>
        node.schedule({ active: true, output: timeS, rate: nextRate }),
      releaseSource: () => {
        node.disconnect();
        node.schedule({ active: false });
        node.dropBuffers();
        this.idleStretchers.push(stretcher);
      },
    };
  }

  private async fillPool(): Promise<void> {
    this.idleStretchers = await Promise.all([
      this.createStretcher(),
      this.createStretcher(),
    ]);
  }

  private async createStretcher(): Promise<Stretcher> {
    const { default: createStretchNode } = await import('signalsmith-stretch');
    // The default is a blob: URL, which the content security policy forbids.
    createStretchNode.moduleUrl = stretchModuleUrl;
    const node = await createStretchNode(this.context);
    return { node, latencyS: await node.latency() };
  }
}
