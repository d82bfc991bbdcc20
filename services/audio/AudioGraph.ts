/** The part of the Web Audio API that browsers and react-native-audio-api share, and what differs between them. */
import type { EncodedAudio } from '../EncodedAudio';

interface GraphParam {
  value: number;
  setValueAtTime(value: number, timeS: number): unknown;
  linearRampToValueAtTime(value: number, timeS: number): unknown;
  cancelScheduledValues(timeS: number): unknown;
}

interface GraphNode {
  connect(destination: GraphNode | GraphParam): unknown;
}

export interface GainNode extends GraphNode {
  gain: GraphParam;
}

interface SourceNode extends GraphNode {
  start(timeS: number): void;
  stop(timeS: number): void;
}

export interface DecodedBuffer {
  duration: number;
  sampleRate: number;
  numberOfChannels: number;
  getChannelData(channelIndex: number): Float32Array;
}

interface GraphContext {
  currentTime: number;
  destination: GraphNode;
  createGain(): GainNode;
  createOscillator(): SourceNode & { frequency: GraphParam };
}

/** A source of one buffer, and the processing that follows it. */
export interface SourceChain {
  output: GraphNode;
  /** The delay from the source to `output`. */
  latencyS: number;
  /** The buffer's position `offsetS` reaches `output` at `timeS + latencyS`. */
  startSource(timeS: number, offsetS: number): void;
  /** Null at a rate of 1, which bypasses the time stretcher. */
  changeRate: ((rate: number, timeS: number) => void) | null;
  releaseSource(): void;
}

export interface AudioGraph {
  context: GraphContext;
  decodeAudio(audio: EncodedAudio): Promise<DecodedBuffer>;
  /** Returns a chain that plays at `rate` and at the original pitch. */
  createSource(buffer: DecodedBuffer, rate: number): SourceChain;
  setEndedListener(source: SourceNode, listener: (() => void) | null): void;
}
