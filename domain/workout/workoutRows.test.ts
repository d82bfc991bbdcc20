import { createRunSection } from '../../test/factories/workout';
import {
  convertBlocksToRows,
  convertRowsToBlocks,
  duplicateItem,
  groupSection,
  hasAppendedRows,
  moveItem,
  removeItem,
  ungroupSections,
} from './workoutRows';

/** The indexes are A 0, the group 1, B 2, C 3 and D 5. */
const ROWS = convertBlocksToRows(
  [
    [1, 'A'],
    [3, 'BC'],
    [1, 'D'],
  ].map(([repeatCount, names]) => ({
    repeatCount,
    sections: [...names].map(name => createRunSection({ name })),
  })),
);

function formatRows(rows) {
  return convertRowsToBlocks(rows)
    .map(
      ({ repeatCount, sections }) =>
        `${repeatCount}${sections.map(({ name }) => name).join('')}`,
    )
    .join(' ');
}

describe('an edit of the rows', () => {
  it.each([
    ['moves a section into a group', moveItem(ROWS, 0, 1), '3ABC 1D'],
    ['moves a section out of a group', moveItem(ROWS, 3, 1), '1A 3B 1CD'],
    ['moves a whole group', moveItem(ROWS, 1, -1), '3BC 1AD'],
    [
      'moves a group past another',
      moveItem(groupSection(ROWS, 5), 1, 1),
      '1A 4D 3BC',
    ],
    ['duplicates a section', duplicateItem(ROWS, 2), '1A 3BBC 1D'],
    ['duplicates a group', duplicateItem(ROWS, 1), '1A 3BC 3BC 1D'],
    ['removes a group', removeItem(ROWS, 1), '1AD'],
    ['omits an emptied group', removeItem(removeItem(ROWS, 2), 2), '1A 1D'],
    ['ungroups sections', ungroupSections(ROWS, 1), '1ABCD'],
  ])('%s', (_name, rows, expected) => {
    expect(formatRows(rows)).toBe(expected);
  });

  it('cannot move the first item up', () => {
    expect(moveItem(ROWS, 0, -1)).toBeNull();
  });
});

describe('hasAppendedRows', () => {
  it('is true for a new last row', () => {
    expect(hasAppendedRows(ROWS, duplicateItem(ROWS, 5))).toBe(true);
  });

  it.each([
    ['unchanged rows', ROWS, ROWS],
    ['a new row before the last', ROWS, duplicateItem(ROWS, 0)],
    ['the first rows of a draft', [], ROWS],
  ])('is false for %s', (_name, previousRows, rows) => {
    expect(hasAppendedRows(previousRows, rows)).toBe(false);
  });
});
