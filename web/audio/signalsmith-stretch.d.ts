/** The part of the package's API that Instep uses. The package has no type declarations. */
declare module 'signalsmith-stretch' {
  export interface StretchNode extends AudioWorkletNode {
    /** From the context time `output`, plays the buffers from their position `input`. */
    schedule(change: {
      active: boolean;
      output?: number;
      input?: number;
      rate?: number;
    }): Promise<unknown>;
    addBuffers(
      channels: Float32Array[],
      transfer: ArrayBuffer[],
    ): Promise<number>;
    dropBuffers(): Promise<unknown>;
    /** Resolves to how far ahead a change must be scheduled, in seconds. */
    latency(): Promise<number>;
  }

  const createStretchNode: {
    (context: BaseAudioContext): Promise<StretchNode>;
    /** The address of the package's own module, to load into the AudioWorklet. */
    moduleUrl?: string;
  };
  export default createStretchNode;
}
