import { createStore, type StoreApi } from 'zustand';
import { applyImportedRun } from '../domain/activity/applyImportedRun';
import {
  listRideNotices,
  listRunNotices,
} from '../domain/activity/importNotices';
import { createUuid } from '../domain/createUuid';
import { createRide, getRideDurationS } from '../domain/ride/createRide';
import type { Activity } from '../model/activity';
import type { Ride } from '../model/ride';
import type { FilePicker, PickedFile } from '../services/FilePicker';
import type { BuildStore } from './buildStore';
import type { SyncedStores } from './sync/SyncedStores';

export type ImportMode = 'run' | 'ride';

export type ImportStep =
  | { name: 'idle' }
  | { name: 'reading'; fileName: string; percent: number }
  | { name: 'chooseActivity'; mode: ImportMode; activities: Activity[] }
  | { name: 'chooseMode'; mode: ImportMode; activity: Activity }
  | { name: 'chooseSpeed'; activity: Activity }
  | { name: 'done'; notices: string[]; undoImport?(): void }
  | { name: 'failed'; error: unknown };

export interface ActivityImportState {
  step: ImportStep;
  /** Opens the file picker. The form changes only when the last step succeeds. */
  startImport(mode: ImportMode): Promise<void>;
  /** Asks first when the activity's sport is not `mode`. */
  selectActivity(activity: Activity, mode: ImportMode): void;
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

type ImportTargets = Pick<SyncedStores, 'rides' | 'runSettings'> & {
  build: BuildStore;
};

export function createActivityImportStore(
  filePicker: FilePicker,
  targets: ImportTargets,
): ActivityImportStore {
  let controller = new AbortController();

  const store = createStore<ActivityImportState>((set, get) => ({
    step: { name: 'idle' },

    async startImport(mode) {
      get().resetImport();
      const { signal } = controller;
      try {
        const [file] = await filePicker.pickFiles({ kind: 'activity' });
        if (!file) {
          return;
        }
        const activities = await readActivities(file, signal).finally(
          file.dispose,
        );
        if (activities.length > 1) {
          set({ step: { name: 'chooseActivity', mode, activities } });
        } else {
          get().selectActivity(activities[0], mode);
        }
      } catch (error) {
        if (!signal.aborted) {
          set({ step: { name: 'failed', error } });
        }
      }
    },

    selectActivity(activity, mode) {
      if (activity.sport === getOtherMode(mode)) {
        set({ step: { name: 'chooseMode', mode, activity } });
      } else {
        get().applyActivity(activity, mode);
      }
    },

    applyActivity(activity, mode, averageSpeedKmh) {
      if (
        mode === 'ride' &&
        activity.movingTimeS === null &&
        averageSpeedKmh === undefined
      ) {
        set({ step: { name: 'chooseSpeed', activity } });
        return;
      }
      if (mode === 'run') {
        set({ step: saveRun(targets, activity) });
        return;
      }
      const notices = saveRide(targets, activity, averageSpeedKmh);
      set({ step: { name: 'done', notices } });
    },

    resetImport() {
      controller.abort();
      controller = new AbortController();
      set({ step: { name: 'idle' } });
    },
  }));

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
    const { parseActivityFile } =
      await import('../domain/activity/parseActivityFile');
    return parseActivityFile(file, { signal, onProgress: reportProgress });
  }

  return store;
}

export function getOtherMode(mode: ImportMode): ImportMode {
  return mode === 'run' ? 'ride' : 'run';
}

function saveRun(
  { build, runSettings }: ImportTargets,
  activity: Activity,
): ImportStep {
  const { value, updateFields } = runSettings.getState();
  updateFields(applyImportedRun(value, activity));
  build.getState().updateSettings({ mode: 'run', runKind: 'steady' });
  return {
    name: 'done',
    notices: listRunNotices(activity),
    undoImport: () => updateFields(value),
  };
}

/** Returns the notices for the user. A ride that is already stored is selected, with its edited tempos. */
function saveRide(
  { build, rides }: ImportTargets,
  activity: Activity,
  averageSpeedKmh?: number,
): string[] {
  const { items, saveItem } = rides.getState();
  const ride = createRide(activity, {
    id: createUuid(),
    createdAt: new Date().toISOString(),
    averageSpeedKmh,
  });
  const storedRide = items.find(item => isSameRide(item, ride));
  if (storedRide || saveItem(ride)) {
    build.getState().updateSettings({
      mode: 'ride',
      rideKind: 'route',
      rideId: (storedRide ?? ride).id,
    });
  }
  // The panel shows the notices of the ride itself.
  return listRideNotices(ride, activity).filter(
    notice => !listRideNotices(ride).includes(notice),
  );
}

function isSameRide(first: Ride, second: Ride): boolean {
  return (
    first.name === second.name &&
    first.distanceM === second.distanceM &&
    first.ascentM === second.ascentM &&
    getRideDurationS(first) === getRideDurationS(second)
  );
}
