/* global AudioWorkletProcessor, registerProcessor */

/** Posts each block of its mono input to the main thread. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) {
      this.port.postMessage(samples);
    }
    return true;
  }
}

registerProcessor('microphone', MicrophoneProcessor);
