/**
 * The editor's form of a workout: one flat list, in which a repeat group is the rows between its
 * `repeatStart` and `repeatEnd`. Moving a section past either row moves it into or out of the group.
 */
import type { Effort } from '../../model/segment';
import type {
  WorkoutBlock,
  WorkoutSection,
  WorkoutSport,
} from '../../model/workout';
import { createUuid } from '../createUuid';
import type { Runner } from '../run/Runner';
import { createSection } from './sections';

export const MIN_GROUP_REPEAT_COUNT = 2;
const DEFAULT_REPEAT_COUNT = 4;
const NEW_GROUP_EFFORTS: Effort[] = ['hard', 'easy'];
const NEW_GROUP_SECTION_DURATION_S = 120;

export interface WorkoutSectionRow {
  type: 'section';
  key: string;
  section: WorkoutSection;
}

export type WorkoutRow =
  | WorkoutSectionRow
  | { type: 'repeatStart'; key: string; repeatCount: number }
  | { type: 'repeatEnd'; key: string };

export function convertBlocksToRows(blocks: WorkoutBlock[]): WorkoutRow[] {
  return blocks.flatMap(({ repeatCount, sections }) => {
    const rows = sections.map((section): WorkoutRow => ({
      type: 'section',
      key: createUuid(),
      section,
    }));
    return repeatCount === 1 ? rows : createGroupRows(rows, repeatCount);
  });
}

/** A repeat group without sections is omitted. */
export function convertRowsToBlocks(rows: WorkoutRow[]): WorkoutBlock[] {
  const blocks: WorkoutBlock[] = [{ repeatCount: 1, sections: [] }];
  for (const row of rows) {
    if (row.type === 'section') {
      blocks[blocks.length - 1].sections.push(row.section);
    } else {
      const repeatCount = row.type === 'repeatStart' ? row.repeatCount : 1;
      blocks.push({ repeatCount, sections: [] });
    }
  }
  return blocks.filter(({ sections }) => sections.length > 0);
}

/** Returns whether the section at `index` is in a repeat group. */
export function isInGroup(rows: WorkoutRow[], index: number): boolean {
  const markers = rows.slice(0, index).filter(({ type }) => type !== 'section');
  return markers.at(-1)?.type === 'repeatStart';
}

/** Returns whether `rows` start with all of `previousRows` and have more. An import into an empty draft does not count. */
export function hasAppendedRows(
  previousRows: WorkoutRow[],
  rows: WorkoutRow[],
): boolean {
  return (
    previousRows.length > 0 &&
    rows.length > previousRows.length &&
    previousRows.every(({ key }, index) => rows[index].key === key)
  );
}

export function insertRows(
  rows: WorkoutRow[],
  index: number,
  newRows: WorkoutRow[],
): WorkoutRow[] {
  return [...rows.slice(0, index), ...newRows, ...rows.slice(index)];
}

export function replaceRow(
  rows: WorkoutRow[],
  newRow: WorkoutRow,
): WorkoutRow[] {
  return rows.map(row => (row.key === newRow.key ? newRow : row));
}

/** An item is a section, or a repeat group with all of its rows. */
export function removeItem(rows: WorkoutRow[], index: number): WorkoutRow[] {
  const itemRows = getItemRows(rows, index);
  return rows.filter(row => !itemRows.includes(row));
}

export function duplicateItem(rows: WorkoutRow[], index: number): WorkoutRow[] {
  const copies = getItemRows(rows, index).map(row => ({
    ...row,
    key: createUuid(),
  }));
  return insertRows(rows, index + copies.length, copies);
}

/** A section passes one row, and a group passes one item. Returns null at either end of `rows`. */
export function moveItem(
  rows: WorkoutRow[],
  index: number,
  direction: -1 | 1,
): WorkoutRow[] | null {
  const itemRows = getItemRows(rows, index);
  const neighbourIndex = direction === 1 ? index + itemRows.length : index - 1;
  if (!rows[neighbourIndex]) {
    return null;
  }
  const distance =
    rows[index].type === 'section'
      ? 1
      : getItemRows(rows, neighbourIndex).length;
  return insertRows(
    removeItem(rows, index),
    index + direction * distance,
    itemRows,
  );
}

/** `toIndex` is the section's index in the result. */
export function moveSection(
  rows: WorkoutRow[],
  fromIndex: number,
  toIndex: number,
): WorkoutRow[] {
  return insertRows(removeItem(rows, fromIndex), toIndex, [rows[fromIndex]]);
}

/** Returns the rows of a new repeat group, with a hard section and an easy one. */
export function createRepeatGroup(
  sport: WorkoutSport,
  runner: Runner,
): WorkoutRow[] {
  const sections = NEW_GROUP_EFFORTS.map((effort): WorkoutSection => ({
    ...createSection(sport, effort, runner),
    length: { type: 'time', durationS: NEW_GROUP_SECTION_DURATION_S },
  }));
  return convertBlocksToRows([{ repeatCount: DEFAULT_REPEAT_COUNT, sections }]);
}

/** Puts the section at `index` into a new repeat group. */
export function groupSection(rows: WorkoutRow[], index: number): WorkoutRow[] {
  return insertRows(
    removeItem(rows, index),
    index,
    createGroupRows([rows[index]], DEFAULT_REPEAT_COUNT),
  );
}

/** Replaces the repeat group at `index` with one pass of its sections. */
export function ungroupSections(
  rows: WorkoutRow[],
  index: number,
): WorkoutRow[] {
  return insertRows(
    removeItem(rows, index),
    index,
    getItemRows(rows, index).slice(1, -1),
  );
}

function createGroupRows(
  sectionRows: WorkoutRow[],
  repeatCount: number,
): WorkoutRow[] {
  return [
    { type: 'repeatStart', key: createUuid(), repeatCount },
    ...sectionRows,
    { type: 'repeatEnd', key: createUuid() },
  ];
}

function getItemRows(rows: WorkoutRow[], index: number): WorkoutRow[] {
  if (rows[index].type === 'section') {
    return [rows[index]];
  }
  const types = rows.map(({ type }) => type);
  return rows.slice(
    types.lastIndexOf('repeatStart', index),
    types.indexOf('repeatEnd', index) + 1,
  );
}
