import { ANALYSIS_SAMPLE_RATE_HZ } from '../../domain/signal/sampleRate';
import { listChannels } from '../../services/audio/listChannels';
import type { AudioAnalyzer } from '../../services/MusicServices';

let worker: Worker | null = null;

export const audioAnalyzer: AudioAnalyzer = {
  async decodeAudio(audio: ArrayBuffer) {
    const context = new OfflineAudioContext(1, 1, ANALYSIS_SAMPLE_RATE_HZ);
    return listChannels(await context.decodeAudioData(audio));
  },

  measureAudio: channels =>
    new Promise((resolve, reject) => {
      const currentWorker = (worker ??= createWorker());
      const { port1, port2 } = new MessageChannel();
      currentWorker.addEventListener('error', reject);
      port1.onmessage = ({ data }) => {
        currentWorker.removeEventListener('error', reject);
        port1.close();
        resolve(data);
      };
      currentWorker.postMessage(channels, [port2]);
    }),
};

/** After an error, such as a script that did not download, the next measurement starts a new worker. */
function createWorker(): Worker {
  const newWorker = new Worker(
    new URL('./analysisWorker.ts', import.meta.url),
    {
      type: 'module',
    },
  );
  newWorker.addEventListener('error', () => {
    newWorker.terminate();
    worker = null;
  });
  return newWorker;
}
