import type { ServerContext } from '../ServerContext';
import type { AudioWorkerPool } from './AudioWorkerPool';

export interface AudioRouteContext extends ServerContext {
  workerPool: AudioWorkerPool;
}

export type AudioCommandContext = Pick<
  AudioRouteContext,
  'database' | 'mediaStore' | 'workerPool'
>;
