import type { ServerContext } from '../ServerContext';
import type { AudioWorkerPool } from './AudioWorkerPool';

export interface AudioContext extends ServerContext {
  workerPool: AudioWorkerPool;
}

export type AudioCommandContext = Pick<
  AudioContext,
  'database' | 'mediaStore' | 'workerPool'
>;
