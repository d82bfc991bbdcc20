import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Piscina } from 'piscina';
import { DAMAGED_AUDIO_MESSAGE } from '../../model/bpm';
import { ApiError } from '../../model/errors';
import type { AudioJobs, Job, JobName, JobResult } from './audioWorker';

/** A third of the cores leaves room for PostgreSQL and a second instance. The cap bounds memory. */
const DEFAULT_WORKER_COUNT = Math.max(
  1,
  Math.min(4, Math.floor(availableParallelism() / 3)),
);
/** Counts running and queued jobs. */
const MAX_JOBS_PER_WORKER = 8;
const JOB_TIMEOUT_MS = 180_000;
const IDLE_TIMEOUT_MS = 600_000;
const MAX_WORKER_HEAP_MB = 256;
/** On Linux, gives the event loop and PostgreSQL priority, without starving the workers. */
const NICE_INCREMENT = 8;
const RETRY_AFTER_S = 5;

/** `.ts` when the server runs from source, and `.js` in the build. */
const MODULE_EXTENSION = path.extname(new URL(import.meta.url).pathname);
const TSX_LOADER_URL = new URL('registerTsx.js', import.meta.url).href;

/** Runs audio jobs on worker threads, which start with the first job. */
export class AudioWorkerPool {
  readonly workerCount: number;
  /** One controller for each queued or running job. */
  private readonly pendingJobs = new Set<AbortController>();
  private piscina?: Piscina;

  constructor(workerCount = DEFAULT_WORKER_COUNT) {
    this.workerCount = workerCount;
  }

  /** Throws `service_unavailable` when the queue is full. */
  requireCapacity(): void {
    if (this.pendingJobs.size >= this.workerCount * MAX_JOBS_PER_WORKER) {
      throw createBusyError();
    }
  }

  /** Aborting `cancelSignal` removes a queued job, or terminates the worker of a running one. */
  async runJob<Name extends JobName>(
    job: Job<Name>,
    cancelSignal?: AbortSignal,
  ): Promise<AudioJobs[Name]['output']> {
    cancelSignal?.throwIfAborted();
    this.requireCapacity();
    this.piscina ??= this.createPiscina();

    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(
      () => controller.abort(createBusyError()),
      JOB_TIMEOUT_MS,
    );
    cancelSignal?.addEventListener('abort', () =>
      controller.abort(cancelSignal.reason),
    );
    this.pendingJobs.add(controller);
    try {
      const result: JobResult<Name> = await this.piscina.run(job, { signal });
      if ('error' in result) {
        throw new ApiError(result.error.code, result.error.message);
      }
      return result.output;
    } catch (error) {
      if (
        (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
      ) {
        throw new ApiError('unsupported_media', DAMAGED_AUDIO_MESSAGE);
      }
      throw signal.aborted ? signal.reason : error;
    } finally {
      this.pendingJobs.delete(controller);
      clearTimeout(timer);
    }
  }

  async close(): Promise<void> {
    await this.piscina?.destroy();
  }

  private createPiscina(): Piscina {
    const piscina = new Piscina({
      filename: new URL(`audioWorker${MODULE_EXTENSION}`, import.meta.url).href,
      name: 'handleJob',
      execArgv: MODULE_EXTENSION === '.ts' ? ['--import', TSX_LOADER_URL] : [],
      // With a minimum of 0, nothing replaces a terminated worker, and queued jobs never start.
      minThreads: 1,
      maxThreads: this.workerCount,
      niceIncrement: NICE_INCREMENT,
      idleTimeout: IDLE_TIMEOUT_MS,
      resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB },
    });
    // Emitted when a worker fails to start. Without a listener, it would end the process.
    piscina.on('error', error =>
      this.pendingJobs.forEach(controller => controller.abort(error)),
    );
    return piscina;
  }
}

export function createBusyError(): ApiError {
  return new ApiError(
    'service_unavailable',
    'Instep is busy with other songs. Try again in a moment.',
    RETRY_AFTER_S,
  );
}
