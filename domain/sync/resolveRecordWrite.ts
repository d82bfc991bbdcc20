/** The server's validation and conflict rules for records. */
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
  type PutRecordRequest,
  type RecordFields,
  type RecordKind,
  type SyncedRecord,
} from '../../model/sync';
import { DEFAULT_PROFILE, profileSchema } from '../../model/user';
import { formatCount } from '../format/numbers';
import { capTimestamp } from './capTimestamp';
import { preserveUnknownValues } from './preserveUnknownValues';
import { rideFieldsSchema } from './rideFields';

/** The edit that last set a field. */
export interface FieldVersion {
  revision: number;
  updatedAt: string;
}

export interface StoredRecord extends SyncedRecord {
  fieldVersions: Record<string, FieldVersion>;
}

/** `defaults` completes a partial value for validation. */
const DEFINITION_BY_KIND = {
  profile: { schema: profileSchema, defaults: DEFAULT_PROFILE },
  runSettings: { schema: runSettingsSchema, defaults: DEFAULT_RUN_SETTINGS },
  ride: { schema: rideFieldsSchema, defaults: {} },
  swingMeasure: { schema: swingMeasureSchema, defaults: {} },
  songRatings: { schema: songRatingsSchema, defaults: {} },
  artistRatings: { schema: artistRatingsSchema, defaults: {} },
  playlistHistory: { schema: playlistHistorySchema, defaults: {} },
  libraryImport: { schema: libraryImportSchema, defaults: {} },
};

const QUOTA_BY_KIND: Partial<
  Record<RecordKind, { maxCount: number; noun: string }>
> = {
  ride: { maxCount: MAX_RECORD_COUNT, noun: 'ride' },
  swingMeasure: { maxCount: MAX_RECORD_COUNT, noun: 'swing measure' },
  libraryImport: { maxCount: MAX_LIBRARY_IMPORT_COUNT, noun: 'library import' },
};

/**
 * Returns the record to store, or null when it is already deleted. Where another device has set a
 * field since `baseRevision`, the later `updatedAt` wins.
 */
export function resolveRecordWrite(
  current: StoredRecord | null,
  request: PutRecordRequest,
  serverTime: Date,
): StoredRecord | null {
  const { kind, id, baseRevision } = request;
  if (current?.value === null) {
    return null;
  }
  const changes = parseChanges(request, current?.value ?? {});
  const revision = (current?.revision ?? 0) + 1;
  if (changes === null) {
    return { kind, id, revision, value: null, fieldVersions: {} };
  }

  const updatedAt = capTimestamp(request.updatedAt, serverTime);
  const value = { ...current?.value };
  const fieldVersions = { ...current?.fieldVersions };
  for (const [name, field] of Object.entries(changes)) {
    const version = fieldVersions[name];
    const hasLaterEdit =
      version &&
      version.revision > baseRevision &&
      version.updatedAt > updatedAt;
    if (!hasLaterEdit) {
      value[name] = field;
      fieldVersions[name] = { revision, updatedAt };
    }
  }
  if (Object.keys(value).length > MAX_RECORD_FIELD_COUNT) {
    throw new ApiError(
      'quota_exceeded',
      'This account cannot hold any more likes and blocks. New ones stay on this device.',
    );
  }
  return { kind, id, revision, value, fieldVersions };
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

function parseChanges(
  { kind, id, value }: PutRecordRequest,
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
