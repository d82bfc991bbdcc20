import { decodeRideFields, encodeRideEdit } from '../../domain/sync/rideFields';
import { rideSchema, type Ride } from '../../model/ride';
import {
  DEFAULT_RUN_SETTINGS,
  runSettingsSchema,
  type RunSettings,
} from '../../model/runSettings';
import { swingMeasureSchema, type SwingMeasure } from '../../model/swing';
import { DEFAULT_PROFILE, profileSchema, type Profile } from '../../model/user';
import { workoutSchema, type Workout } from '../../model/workout';
import type { AppServices } from '../../services/AppServices';
import type { SessionStore } from '../sessionStore';
import { SYSTEM_CLOCK, type Clock } from './Clock';
import { createCollectionStore, type CollectionStore } from './collectionStore';
import { LocalReplica } from './LocalReplica';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createShelfStore, type ShelfStore } from './shelfStore';
import { createSyncStore, type SyncStore } from './syncStore';
import {
  createTasteRecordStores,
  type TasteRecordStores,
} from './TasteRecordStores';

/** The stores whose data follows the account across devices. All but `shelf` also work signed out. */
export interface SyncedStores extends TasteRecordStores {
  shelf: ShelfStore;
  profile: SettingsStore<Profile>;
  runSettings: SettingsStore<RunSettings>;
  rides: CollectionStore<Ride>;
  workouts: CollectionStore<Workout>;
  swingMeasures: CollectionStore<SwingMeasure>;
  sync: SyncStore;
}

export function createSyncedStores(
  services: Pick<
    AppServices,
    'api' | 'foregroundMonitor' | 'keyValueStore' | 'networkMonitor'
  >,
  session: SessionStore,
  clock: Clock = SYSTEM_CLOCK,
): SyncedStores {
  const getUserId = (): string | null => session.getState().user?.id ?? null;
  const replica = new LocalReplica(services.keyValueStore, getUserId());
  const undoablePlaylistIds = new Set<string>();
  const table = replica.records;

  session.subscribe(({ user }, { user: previousUser }) => {
    if (user?.id !== previousUser?.id) {
      replica.switchAccount(user?.id ?? null);
    }
  });

  return {
    shelf: createShelfStore({
      table: replica.playlists,
      getUserId,
      undoablePlaylistIds,
      clock,
    }),
    profile: createSettingsStore({
      table,
      clock,
      kind: 'profile',
      schema: profileSchema,
      getDefaults: () => session.getState().user ?? DEFAULT_PROFILE,
    }),
    runSettings: createSettingsStore({
      table,
      clock,
      kind: 'runSettings',
      schema: runSettingsSchema,
      linkedFieldNames: [
        'distanceM',
        'goalTimeS',
        'importedCadenceSpm',
        'cadencePaceSPerKm',
        'source',
      ],
      getDefaults: () => DEFAULT_RUN_SETTINGS,
    }),
    rides: createCollectionStore({
      table,
      clock,
      kind: 'ride',
      schema: rideSchema,
      decodeFields: decodeRideFields,
      encodeEdit: encodeRideEdit,
    }),
    workouts: createCollectionStore({
      table,
      clock,
      kind: 'workout',
      schema: workoutSchema,
    }),
    swingMeasures: createCollectionStore({
      table,
      clock,
      kind: 'swingMeasure',
      schema: swingMeasureSchema,
    }),
    ...createTasteRecordStores(table, clock),
    sync: createSyncStore({
      services,
      session,
      replica,
      undoablePlaylistIds,
      clock,
    }),
  };
}
