import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Database } from '../../database/Database';
import type { ServerContext } from '../../ServerContext';
import { deleteExpiredExportRows } from '../deleteExpiredExportRows';
import { runExportJob } from './runExportJob';

const QUEUE_NAME = 'export';
const CLEANUP_QUEUE_NAME = 'export-cleanup';
const HOURLY_CRON = '0 * * * *';
const WORKER_COUNT = 4;
const POLLING_INTERVAL_S = 1;
/** A long job returns to the end of the queue after this time, so that it does not delay short ones. */
const TIME_SLICE_MS = 10_000;
/** A run that lasts longer is presumed to have crashed, and is retried. */
const RUN_TIMEOUT_S = 45;

interface RunRequest {
  jobId: string;
}

/** Schedules the runs of export jobs across every server instance. */
export class ExportQueue {
  private readonly boss: PgBoss;
  private readonly activeRuns = new Set<AbortController>();
  private readonly workerIds: string[] = [];

  constructor(private readonly context: ServerContext) {
    this.boss = new PgBoss({
      connectionString: context.config.databaseUrl,
      max: 2,
      maintenanceIntervalSeconds: 15,
    });
    this.boss.on('error', error =>
      context.logger.error({ err: error }, 'export queue failed'),
    );
  }

  async startWorkers(): Promise<void> {
    await this.boss.start();
    await this.boss.createQueue(CLEANUP_QUEUE_NAME);
    await this.boss.schedule(CLEANUP_QUEUE_NAME, HOURLY_CRON);
    await this.boss.work(
      CLEANUP_QUEUE_NAME,
      { pollingIntervalSeconds: 60 },
      () => deleteExpiredExportRows(this.context.database),
    );

    await this.boss.createQueue(QUEUE_NAME);
    for (let index = 0; index < WORKER_COUNT; index += 1) {
      this.workerIds.push(
        await this.boss.work<RunRequest>(
          QUEUE_NAME,
          { pollingIntervalSeconds: POLLING_INTERVAL_S },
          ([{ data }]) => this.runJob(data.jobId),
        ),
      );
    }
  }

  /** Lets each run finish its step and enqueue its continuation. */
  async stopWorkers(): Promise<void> {
    this.activeRuns.forEach(controller => controller.abort());
    await this.boss.stop();
  }

  /** Enqueues a run in `transaction`, so that a job is never stored without one. */
  enqueueJob(transaction: Database, jobId: string): Promise<void> {
    return this.sendRun(jobId, {
      db: {
        executeSql: (text, values) =>
          transaction.executeQuery(CompiledQuery.raw(text, values)),
      },
    });
  }

  /** Makes this instance's workers poll at once. */
  notifyWorkers(): void {
    this.workerIds.forEach(workerId => this.boss.notifyWorker(workerId));
  }

  private async runJob(jobId: string): Promise<void> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIME_SLICE_MS);
    this.activeRuns.add(controller);
    try {
      const delayS = await runExportJob(this.context, jobId, controller.signal);
      if (delayS !== null) {
        await this.sendRun(jobId, { startAfter: Math.ceil(delayS) });
      }
      // A worker otherwise sleeps for the rest of its polling interval, even with runs waiting.
      this.notifyWorkers();
    } catch (error) {
      this.context.logger.error({ err: error }, 'export run failed');
      throw error;
    } finally {
      clearTimeout(timer);
      this.activeRuns.delete(controller);
    }
  }

  private async sendRun(
    jobId: string,
    options: PgBoss.SendOptions,
  ): Promise<void> {
    const request: RunRequest = { jobId };
    await this.boss.send(QUEUE_NAME, request, {
      expireInSeconds: RUN_TIMEOUT_S,
      retryLimit: 10,
      retryBackoff: true,
      ...options,
    });
  }
}
