/** The part of the package's API that Instep uses. The package has no type declarations. */
declare module 'signalsmith-stretch' {
  export interface StretchNode extends AudioWorkletNode {
    schedule(change: { active: boolean; semitones: number }): Promise<unknown>;
    configure(options: { blockMs: number }): Promise<void>;
    /** Resolves to the delay of live input, in seconds. */
    latency(): Promise<number>;
  }

  const createStretchNode: {
    (context: BaseAudioContext): Promise<StretchNode>;
    /** The address of the package's own module, to load into the AudioWorklet. */
    moduleUrl?: string;
  };
  export default createStretchNode;
}
