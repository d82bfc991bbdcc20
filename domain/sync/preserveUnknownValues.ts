import { isJsonObject } from '../../model/knownValues';
import { isSameJson } from './isSameJson';

interface Edit {
  /** The JSON before the edit. It can hold fields and values that the editor does not know. */
  stored: unknown;
  /** What the editor's schema made of `stored`. Without it, every omitted field counts as unknown. */
  parsed?: unknown;
  edited: unknown;
}

/** Returns `edited`, with everything that the editor did not change as it is in `stored`. */
export function preserveUnknownValues({
  stored,
  parsed,
  edited,
}: Edit): unknown {
  if (stored === undefined) {
    return edited;
  }
  if (isSameJson(parsed, edited)) {
    return stored;
  }
  if (Array.isArray(stored) && Array.isArray(edited)) {
    return mergeElements(stored, Array.isArray(parsed) ? parsed : null, edited);
  }
  if (isJsonObject(stored) && isJsonObject(edited)) {
    const parsedFields = isJsonObject(parsed) ? parsed : {};
    return Object.fromEntries(
      Object.keys({ ...stored, ...edited }).map(name => [
        name,
        preserveUnknownValues({
          stored: stored[name],
          parsed: parsedFields[name],
          edited: edited[name],
        }),
      ]),
    );
  }
  return edited;
}

/** The elements that parsing omitted go to the end. */
function mergeElements(
  stored: unknown[],
  parsed: unknown[] | null,
  edited: unknown[],
): unknown[] {
  const storedByKey = indexElements(stored);
  const parsedByKey = indexElements(parsed ?? []);
  const knownByKey = indexElements([...(parsed ?? stored), ...edited]);
  return [
    ...edited.map((element, index) =>
      preserveUnknownValues({
        stored: storedByKey.get(getElementKey(element, index)),
        parsed: parsedByKey.get(getElementKey(element, index)),
        edited: element,
      }),
    ),
    ...stored.filter(
      (element, index) => !knownByKey.has(getElementKey(element, index)),
    ),
  ];
}

function indexElements(elements: unknown[]): Map<unknown, unknown> {
  return new Map(
    elements.map((element, index) => [getElementKey(element, index), element]),
  );
}

/** Identifies an artist, a track or a segment after its array is reordered. */
function getElementKey(element: unknown, index: number): unknown {
  return isJsonObject(element)
    ? (element.id ?? element.songId ?? element.startS ?? index)
    : element;
}
