import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { EMPTY_RUN_LOG, type RunLog } from '../../domain/steps/RunLog';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { ListenStore } from '../player/listenStore';
import { StoredValue } from '../StoredValue';

const runTotalsSchema = z.object({
  runningS: z.number(),
  inStepS: z.number(),
  stepCount: z.number(),
});

/** Stores the totals of the log, so that a run that `listen` restores has a summary of its whole time. */
export function persistRunLog(
  keyValueStore: KeyValueStore,
  listen: ListenStore,
  steps: StoreApi<{ log: RunLog }>,
): void {
  const storedTotals = new StoredValue(
    keyValueStore,
    'runTotals',
    runTotalsSchema,
  );
  const lastTotals = storedTotals.readValue();

  steps.subscribe(({ log }, previous) => {
    if (log !== previous.log) {
      storedTotals.writeValueIfPossible(runTotalsSchema.parse(log));
    }
  });
  listen.subscribe(({ playlist, isRestored }, previous) => {
    if (isRestored && !previous.isRestored) {
      steps.setState({ log: { ...EMPTY_RUN_LOG, ...lastTotals } });
    } else if (playlist && !previous.playlist) {
      storedTotals.removeValue();
    }
  });
}
