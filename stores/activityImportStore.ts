import { createStore, type StoreApi } from 'zustand';
import { indicatesWorkoutFile } from '../domain/activity/ActivityFileError';
import { readFileRange } from '../domain/files/readFileChunks';
import type { Activity } from '../model/activity';
import { createMemoryFile, type ReadableFile } from '../model/readableFile';
import type { FilePicker, PickedFile } from '../services/FilePicker';
import {
  saveRide,
  saveRun,
  type ImportResult,
  type ImportTargets,
} from './saveActivity';
import { waitForModule } from './waitForModule';

export type ImportMode = 'run' | 'ride';

/** A `mode` of null means that the file came from another app, so its sport decides. */
export type ImportStep =
  | { name: 'idle' }
  | { name: 'reading'; fileName: string; percent: number }
  | { name: 'chooseActivity'; mode: ImportMode | null; activities: Activity[] }
  | { name: 'chooseMode'; activity: Activity }
  | { name: 'chooseSpeed'; activity: Activity }
  | { name: 'confirmWorkout'; file: ReadableFile }
  | ({ name: 'done' } & ImportResult)
  | { name: 'failed'; error: unknown };

export interface ActivityImportState {
  step: ImportStep;
  /** Opens the file picker. The form changes only when the last step succeeds. */
  startImport(mode: ImportMode): Promise<void>;
  /** Imports a picked or received file, and disposes of it. An undefined file is a cancelled pick. */
  importFile(
    pendingFile: Promise<PickedFile | undefined>,
    mode: ImportMode | null,
  ): Promise<void>;
  /** Asks first when the activity's sport contradicts `mode`, or neither names a mode. */
  selectActivity(activity: Activity, mode: ImportMode | null): void;
  /** Asks for `averageSpeedKmh` when a ride needs it. */
  applyActivity(
    activity: Activity,
    mode: ImportMode,
    averageSpeedKmh?: number,
  ): void;
  /** Cancels the import, or dismisses its outcome. */
  resetImport(): void;
}

export type ActivityImportStore = StoreApi<ActivityImportState>;

export function createActivityImportStore(
  filePicker: FilePicker,
  targets: ImportTargets,
): ActivityImportStore {
  let controller = new AbortController();

  const store = createStore<ActivityImportState>((set, get) => ({
    step: { name: 'idle' },

    startImport(mode) {
      const pendingFiles = filePicker.pickFiles({ kind: 'activity' });
      return get().importFile(
        pendingFiles.then(files => files.at(0)),
        mode,
      );
    },

    async importFile(pendingFile, mode) {
      get().resetImport();
      const { signal } = controller;
      try {
        const file = await pendingFile;
        if (!file) {
          return;
        }
        const step = await readFile(file, mode, signal).finally(file.dispose);
        if (signal.aborted) {
          return;
        }
        if (step.name === 'chooseActivity' && step.activities.length === 1) {
          get().selectActivity(step.activities[0], mode);
        } else {
          set({ step });
        }
      } catch (error) {
        if (!signal.aborted) {
          set({ step: { name: 'failed', error } });
        }
      }
    },

    selectActivity(activity, mode) {
      const impliedMode = findImpliedMode(activity, mode);
      if (impliedMode) {
        get().applyActivity(activity, impliedMode);
      } else {
        set({ step: { name: 'chooseMode', activity } });
      }
    },

    applyActivity(activity, mode, averageSpeedKmh) {
      if (
        mode === 'ride' &&
        activity.isPlanned &&
        averageSpeedKmh === undefined
      ) {
        set({ step: { name: 'chooseSpeed', activity } });
        return;
      }
      try {
        const result =
          mode === 'run'
            ? saveRun(targets, activity)
            : saveRide(targets, activity, averageSpeedKmh);
        set({ step: { name: 'done', ...result } });
      } catch (error) {
        set({ step: { name: 'failed', error } });
      }
    },

    resetImport() {
      controller.abort();
      controller = new AbortController();
      set({ step: { name: 'idle' } });
    },
  }));

  async function readFile(
    file: PickedFile,
    mode: ImportMode | null,
    signal: AbortSignal,
  ): Promise<ImportStep> {
    try {
      const activities = await readActivities(file, signal);
      return { name: 'chooseActivity', mode, activities };
    } catch (error) {
      if (indicatesWorkoutFile(error)) {
        const bytes = await readFileRange(file, 0, file.sizeBytes);
        return {
          name: 'confirmWorkout',
          file: createMemoryFile(file.name, bytes),
        };
      }
      throw error;
    }
  }

  async function readActivities(
    file: PickedFile,
    signal: AbortSignal,
  ): Promise<Activity[]> {
    let reportedPercent = -1;
    function reportProgress(fraction: number): void {
      const percent = Math.round(fraction * 100);
      if (!signal.aborted && percent !== reportedPercent) {
        reportedPercent = percent;
        store.setState({
          step: { name: 'reading', fileName: file.name, percent },
        });
      }
    }
    // The parsers are large, so they load on first use.
    const { parseActivityFile } = await waitForModule(
      import('../domain/activity/parseActivityFile'),
    );
    return parseActivityFile(file, { signal, onProgress: reportProgress });
  }

  return store;
}

/** Returns null when the user must choose. */
function findImpliedMode(
  { sport }: Activity,
  requestedMode: ImportMode | null,
): ImportMode | null {
  if (sport === 'unknown') {
    return requestedMode;
  }
  if (sport === 'other') {
    return null;
  }
  return requestedMode === null || requestedMode === sport ? sport : null;
}
