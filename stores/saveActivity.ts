import { applyImportedRun } from '../domain/activity/applyImportedRun';
import {
  listRideNotices,
  listRunNotices,
} from '../domain/activity/importNotices';
import { createUuid } from '../domain/createUuid';
import { formatRideTitle } from '../domain/format/formatRideTitle';
import { createRide, getRideDurationS } from '../domain/ride/createRide';
import type { Activity } from '../model/activity';
import type { Ride } from '../model/ride';
import type { BuildStore } from './buildStore';
import { StorageFullError } from './sync/StorageFullError';
import type { SyncedStores } from './sync/SyncedStores';

export type ImportTargets = Pick<
  SyncedStores,
  'profile' | 'rides' | 'runSettings'
> & {
  build: BuildStore;
};

export interface ImportResult {
  notices: string[];
  undoImport?(): void;
}

/** Replaces the values of the Run form. Throws StorageFullError. */
export function saveRun(
  { build, runSettings }: ImportTargets,
  activity: Activity,
): ImportResult {
  const { value: previousSettings, updateFields } = runSettings.getState();
  if (!updateFields(applyImportedRun(previousSettings, activity))) {
    throw new StorageFullError();
  }
  build.getState().updateSettings({ mode: 'run', runKind: 'steady' });
  return {
    notices: listRunNotices(activity),
    undoImport: () => updateFields(previousSettings),
  };
}

/** A ride that is already stored is selected, with its edited tempos. Throws StorageFullError. */
export function saveRide(
  { build, profile, rides }: ImportTargets,
  activity: Activity,
  averageSpeedKmh?: number,
): ImportResult {
  const { items, saveItem } = rides.getState();
  const name = formatRideTitle(activity, profile.getState().value.units);
  const ride = createRide(
    { ...activity, name },
    {
      id: createUuid(),
      createdAt: new Date().toISOString(),
      averageSpeedKmh,
    },
  );
  const storedRide = items.find(item => isSameRide(item, ride));
  if (!storedRide && !saveItem(ride)) {
    throw new StorageFullError();
  }
  build.getState().updateSettings({
    mode: 'ride',
    rideKind: 'route',
    rideId: (storedRide ?? ride).id,
  });
  return { notices: listRideNotices(ride, activity) };
}

function isSameRide(first: Ride, second: Ride): boolean {
  // A stored ride can have been renamed.
  const hasSameStart =
    first.startedAt !== null && first.startedAt === second.startedAt;
  return (
    (hasSameStart || first.name === second.name) &&
    first.distanceM === second.distanceM &&
    first.ascentM === second.ascentM &&
    getRideDurationS(first) === getRideDurationS(second)
  );
}
