/**
 * A ride's record has a field `segmentBpm/START_S` for each edited segment, which overrides that
 * segment's `bpm`. Fields merge one by one, so concurrent edits of different segments all stay.
 */
import { z } from 'zod';
import { rideSchema } from '../../model/ride';
import type { RecordFields } from '../../model/sync';
import { targetBpmSchema } from '../../model/tempo';
import { isSameJson } from './isSameJson';

const BPM_FIELD_PATTERN = /^segmentBpm\/\d{1,9}$/;

export const rideFieldsSchema = z.preprocess(
  (fields: RecordFields) =>
    Object.fromEntries(
      Object.entries(fields).filter(
        ([name]) => name in rideSchema.shape || BPM_FIELD_PATTERN.test(name),
      ),
    ),
  rideSchema.catchall(targetBpmSchema),
);

const segmentsJsonSchema = z
  .array(z.looseObject({ startS: z.number(), bpm: z.number() }))
  .catch([]);

export function decodeRideFields(fields: RecordFields): RecordFields {
  return {
    ...fields,
    segments: segmentsJsonSchema.parse(fields.segments).map(segment => ({
      ...segment,
      bpm: fields[getBpmFieldName(segment.startS)] ?? segment.bpm,
    })),
  };
}

/** Returns the id and the changed fields. A change of `bpm` alone does not change `segments`. */
export function encodeRideEdit(
  previous: RecordFields,
  edited: RecordFields,
): RecordFields {
  const previousFields = separateBpmFields(previous);
  const changes = Object.fromEntries(
    Object.entries(separateBpmFields(edited)).filter(
      ([name, field]) =>
        name === 'id' || !isSameJson(field, previousFields[name]),
    ),
  );
  return changes.segments ? { ...changes, segments: edited.segments } : changes;
}

function separateBpmFields(ride: RecordFields): RecordFields {
  const segments = segmentsJsonSchema.parse(ride.segments);
  return {
    ...ride,
    ...Object.fromEntries(
      segments.map(({ startS, bpm }) => [getBpmFieldName(startS), bpm]),
    ),
    segments: segments.map(segment => ({ ...segment, bpm: null })),
  };
}

function getBpmFieldName(startS: number): string {
  return `segmentBpm/${startS}`;
}
