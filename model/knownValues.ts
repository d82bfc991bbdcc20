/** Reads JSON from a newer release, which can hold values that this release's schemas reject. */
import { z } from 'zod';

/** What to show for an unknown value of a required field. Validation of input ignores it. */
export const FALLBACKS = z.registry<{ fallback: z.$output }>();

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Like `schema.safeParse`, but a rejected value is replaced by its counterpart in `defaults`, its
 * entry in FALLBACKS, its schema's default or null. Where none of them is valid, the same applies
 * to the enclosing value, and an element of an array or an entry of a record is omitted.
 */
export function parseKnownValues<Schema extends z.ZodType>(
  schema: Schema,
  json: unknown,
  defaults?: unknown,
): z.ZodSafeParseResult<z.output<Schema>> {
  const result = schema.safeParse(json);
  const knownJson = result.success
    ? undefined
    : replaceUnknownValues(schema, json, defaults);
  return knownJson === undefined ? result : schema.safeParse(knownJson);
}

/** Returns a valid input of `schema`, or undefined. */
function replaceUnknownValues(
  schema: z.core.$ZodType,
  value: unknown,
  defaults?: unknown,
): unknown {
  const isValid = (input: unknown): boolean =>
    z.safeParse(schema, input).success;
  if (isValid(value)) {
    return value;
  }
  return [
    replaceInChildren(schema, value, defaults),
    defaults,
    FALLBACKS.get(schema)?.fallback,
    z.safeParse(schema, undefined).data,
    null,
  ].find(candidate => candidate !== undefined && isValid(candidate));
}

function replaceInChildren(
  schema: z.core.$ZodType,
  value: unknown,
  defaults: unknown,
): unknown {
  if (
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodPrefault ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional
  ) {
    return replaceUnknownValues(schema.unwrap(), value, defaults);
  }
  if (schema instanceof z.ZodUnion) {
    return schema.options
      .map(option => replaceUnknownValues(option, value))
      .find(candidate => candidate !== undefined);
  }
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value
      .map(element => replaceUnknownValues(schema.element, element))
      .filter(element => element !== undefined);
  }
  if (schema instanceof z.ZodRecord && isJsonObject(value)) {
    return Object.fromEntries(
      Object.keys(value)
        .filter(key => z.safeParse(schema.keyType, key).success)
        .map(key => [key, replaceUnknownValues(schema.valueType, value[key])])
        .filter(([, entry]) => entry !== undefined),
    );
  }
  if (schema instanceof z.ZodObject && isJsonObject(value)) {
    const fieldDefaults = isJsonObject(defaults) ? defaults : {};
    return Object.fromEntries(
      Object.entries(schema.shape).map(([name, fieldSchema]) => [
        name,
        replaceUnknownValues(fieldSchema, value[name], fieldDefaults[name]),
      ]),
    );
  }
  return undefined;
}
