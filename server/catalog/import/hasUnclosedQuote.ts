import type { TableHeader } from './findHeader';
import { getCell } from './mapColumns';
import { parseDecimal } from './parseCells';

const LINE_BREAK = /[\r\n]+/;

/**
 * An unclosed quote joins the following rows into one cell, up to the next quote. A cell of notes
 * may have several lines too, but it does not change the cell count, and its lines have no tempo.
 */
export function hasUnclosedQuote(
  record: string[],
  { columns, names, separator }: TableHeader,
): boolean {
  const multilineCells = record.filter(cell => LINE_BREAK.test(cell));
  if (multilineCells.length === 0) {
    return false;
  }
  const hasExtraCells = record.slice(names.length).some(cell => cell !== '');
  const hasLineWithTempo = multilineCells
    .flatMap(cell => cell.split(LINE_BREAK).slice(1))
    .some(
      line =>
        parseDecimal(getCell(line.split(separator), columns.bpm)) !== null,
    );
  const hasCellsInName = [columns.title, columns.artist]
    .map(column => getCell(record, column))
    .some(cell => LINE_BREAK.test(cell) && cell.split(separator).length > 2);
  return hasExtraCells || hasLineWithTempo || hasCellsInName;
}
