/** The schema and the limits of each record kind. */
import { ApiError } from '../../model/errors';
import {
  libraryImportSchema,
  MAX_LIBRARY_IMPORT_COUNT,
} from '../../model/library';
import { parseRequest } from '../../model/parseRequest';
import {
  artistRatingsSchema,
  playlistHistorySchema,
  songRatingsSchema,
} from '../../model/rating';
import {
  DEFAULT_RUN_SETTINGS,
  runSettingsSchema,
} from '../../model/runSettings';
import { swingMeasureSchema } from '../../model/swing';
import {
  MAX_RECORD_COUNT,
  MAX_RECORD_FIELD_COUNT,
  SETTINGS_RECORD_ID,
  settingsKindSchema,
  type RecordFields,
  type RecordKind,
  type SyncedRecord,
} from '../../model/sync';
import { DEFAULT_PROFILE, profileSchema } from '../../model/user';
import { workoutSchema } from '../../model/workout';
import { formatCount } from '../format/numbers';
import { preserveUnknownValues } from './preserveUnknownValues';
import { rideFieldsSchema } from './rideFields';

/** `defaults` completes a partial value for validation. */
const DEFINITION_BY_KIND = {
  profile: { schema: profileSchema, defaults: DEFAULT_PROFILE },
  runSettings: { schema: runSettingsSchema, defaults: DEFAULT_RUN_SETTINGS },
  ride: { schema: rideFieldsSchema, defaults: {} },
  swingMeasure: { schema: swingMeasureSchema, defaults: {} },
  songRatings: { schema: songRatingsSchema, defaults: {} },
  artistRatings: { schema: artistRatingsSchema, defaults: {} },
  playlistHistory: { schema: playlistHistorySchema, defaults: {} },
  workout: { schema: workoutSchema, defaults: {} },
  libraryImport: { schema: libraryImportSchema, defaults: {} },
};

const QUOTA_BY_KIND: Partial<
  Record<RecordKind, { maxCount: number; noun: string }>
> = {
  ride: { maxCount: MAX_RECORD_COUNT, noun: 'ride' },
  swingMeasure: { maxCount: MAX_RECORD_COUNT, noun: 'swing measure' },
  workout: { maxCount: MAX_RECORD_COUNT, noun: 'workout' },
  libraryImport: { maxCount: MAX_LIBRARY_IMPORT_COUNT, noun: 'library import' },
};

export function assertFieldQuota(value: RecordFields): void {
  if (Object.keys(value).length > MAX_RECORD_FIELD_COUNT) {
    throw new ApiError(
      'quota_exceeded',
      'This account cannot hold any more likes and blocks. New ones stay on this device.',
    );
  }
}

/** Throws when an account with `recordCount` records of `kind` cannot have another. */
export function assertRecordQuota(kind: RecordKind, recordCount: number): void {
  const quota = QUOTA_BY_KIND[kind];
  if (quota && recordCount >= quota.maxCount) {
    const limit = formatCount(quota.maxCount, quota.noun);
    throw new ApiError(
      'quota_exceeded',
      `An account holds up to ${limit}. Delete one to make room.`,
    );
  }
}

/** Returns the valid fields of `value`. `stored` supplies what an older client omits inside a field. */
export function parseRecordFields(
  { kind, id, value }: Pick<SyncedRecord, 'kind' | 'id' | 'value'>,
  stored: RecordFields,
): RecordFields | null {
  const isValidId = settingsKindSchema.safeParse(kind).success
    ? id === SETTINGS_RECORD_ID && value !== null
    : id !== SETTINGS_RECORD_ID && (value === null || value.id === id);
  if (!isValidId) {
    throw new ApiError(
      'invalid_request',
      `id: does not match kind ${kind} and its value`,
    );
  }
  if (value === null) {
    return null;
  }
  const { schema, defaults } = DEFINITION_BY_KIND[kind];
  const fields = parseRequest(
    schema,
    preserveUnknownValues({
      stored: { ...defaults, ...stored },
      edited: value,
    }),
  );
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => name in value),
  );
}
