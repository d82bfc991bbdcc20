import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Database } from '../../database/Database';
import type { ServerContext } from '../../ServerContext';
import { runExportJob } from './runExportJob';

const QUEUE_NAME = 'export';
const MAX_ACTIVE_RUN_COUNT = 10;
const POLLING_INTERVAL_MS = 1000;
/** A long job returns to the end of the queue after this time, so that it does not delay short ones. */
const TIME_SLICE_MS = 10_000;
/** A run that lasts longer is presumed to have crashed, and is retried. */
const RUN_TIMEOUT_S = 45;

interface RunRequest {
  jobId: string;
}

/**
 * Schedules the runs of export jobs across every server instance. It polls with `fetch`, because `work`
 * leaves an unhandled rejection, which ends the process, when PostgreSQL is down as a run finishes.
 */
export class ExportQueue {
  private readonly boss: PgBoss;
  private readonly activeRuns = new Map<AbortController, Promise<void>>();
  private pendingPoll = Promise.resolve();
  private pollingTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly context: ServerContext) {
    this.boss = new PgBoss({
      connectionString: context.config.databaseUrl,
      max: 2,
      schedule: false,
      maintenanceIntervalSeconds: 15,
    });
    this.boss.on('error', this.logError);
  }

  async startPolling(): Promise<void> {
    await this.boss.start();
    await this.boss.createQueue(QUEUE_NAME);
    this.pollingTimer = setInterval(
      () => this.pollQueue(),
      POLLING_INTERVAL_MS,
    );
  }

  /** Lets each run finish its step and enqueue its continuation. */
  async stopPolling(): Promise<void> {
    clearInterval(this.pollingTimer);
    this.pollingTimer = undefined;
    await this.pendingPoll;
    this.activeRuns.forEach((_run, controller) => controller.abort());
    await Promise.all(this.activeRuns.values());
    await this.boss.stop();
  }

  /** Enqueues a run in `transaction`, so that a job is never stored without one. */
  enqueueJob(transaction: Database, jobId: string): Promise<void> {
    return this.sendRun(
      { jobId },
      {
        db: {
          executeSql: (text, values) =>
            transaction.executeQuery(CompiledQuery.raw(text, values)),
        },
      },
    );
  }

  pollQueue(): void {
    this.pendingPoll = this.pendingPoll
      .then(() => this.startDueRuns())
      .catch(this.logError);
  }

  private async startDueRuns(): Promise<void> {
    const batchSize = MAX_ACTIVE_RUN_COUNT - this.activeRuns.size;
    if (this.pollingTimer === undefined || batchSize === 0) {
      return;
    }
    const messages = await this.boss.fetch<RunRequest>(QUEUE_NAME, {
      batchSize,
    });
    for (const message of messages) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), TIME_SLICE_MS);
      const run = this.executeRun(message, controller.signal)
        .catch(this.logError)
        .finally(() => {
          clearTimeout(timer);
          this.activeRuns.delete(controller);
          this.pollQueue();
        });
      this.activeRuns.set(controller, run);
    }
  }

  /** If this rejects, the message stays active until RUN_TIMEOUT_S and is then retried. */
  private async executeRun(
    { id, data }: PgBoss.Job<RunRequest>,
    signal: AbortSignal,
  ): Promise<void> {
    const delayS = await runExportJob(this.context, data.jobId, signal);
    if (delayS !== null) {
      await this.sendRun(data, { startAfter: Math.ceil(delayS) });
    }
    await this.boss.complete(QUEUE_NAME, id);
  }

  private async sendRun(
    request: RunRequest,
    options: PgBoss.SendOptions,
  ): Promise<void> {
    await this.boss.send(QUEUE_NAME, request, {
      expireInSeconds: RUN_TIMEOUT_S,
      retryLimit: 10,
      ...options,
    });
  }

  private readonly logError = (error: unknown): void => {
    this.context.logger.error({ err: error }, 'export queue failed');
  };
}
