import { parse } from 'csv-parse/sync';
import {
  FIELDS,
  mapColumns,
  REQUIRED_FIELDS,
  type ColumnMap,
  type ColumnOverrides,
  type Field,
} from './mapColumns';

const SEPARATORS = [',', '\t', ';', '|'];
/** A title or notes may precede the header. */
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_QUOTED_HEADER_LENGTH = 300;

export interface HeaderOptions {
  separator?: string;
  columnOverrides?: ColumnOverrides;
}

export interface TableHeader {
  lineNumber: number;
  /** The index of the first character after the header line. */
  endIndex: number;
  separator: string;
  names: string[];
  columns: ColumnMap;
}

/** Returns the first line and separator in the start of a table that give every required column. */
export function findHeader(text: string, options: HeaderOptions): TableHeader {
  if (text.trim() === '') {
    throw new Error('The table is empty.');
  }
  const rejectedHeaders: TableHeader[] = [];
  for (const header of listCandidates(text, options)) {
    if (listMissingFields(header, options).length === 0) {
      return header;
    }
    if (header.lineNumber === 1 || Object.keys(header.columns).length > 0) {
      rejectedHeaders.push(header);
    }
  }
  const [closestHeader] = rejectedHeaders.sort(
    (first, second) =>
      Object.keys(second.columns).length - Object.keys(first.columns).length ||
      second.names.length - first.names.length,
  );
  throw new Error(describeRejection(closestHeader, options));
}

function* listCandidates(
  text: string,
  options: HeaderOptions,
): Generator<TableHeader> {
  const lines = [...text.matchAll(/[^\r\n]*(?:\r\n|\r|\n|$)/g)];
  const separators = options.separator ? [options.separator] : SEPARATORS;
  for (const [index, line] of lines
    .slice(0, MAX_HEADER_LINE_NUMBER)
    .entries()) {
    for (const separator of separators) {
      const [names = []] = parse(line[0], {
        delimiter: separator,
        relax_quotes: true,
        skip_records_with_error: true,
      });
      yield {
        lineNumber: index + 1,
        endIndex: line.index + line[0].length,
        separator,
        names,
        columns: mapColumns(names, options.columnOverrides),
      };
    }
  }
}

function listMissingFields(
  { columns }: TableHeader,
  { columnOverrides = {} }: HeaderOptions,
): Field[] {
  return FIELDS.filter(
    field =>
      !columns[field] &&
      (REQUIRED_FIELDS.includes(field) || field in columnOverrides),
  );
}

function describeRejection(
  header: TableHeader,
  options: HeaderOptions,
): string {
  const quotedNames = header.names
    .map(name => JSON.stringify(name))
    .join(', ')
    .slice(0, MAX_QUOTED_HEADER_LENGTH);
  if (header.names.length === 1) {
    return `No known separator in the header ${quotedNames}. Pass it with --separator, or export the table as CSV.`;
  }
  const missingFields = listMissingFields(header, options);
  const columnOptions = missingFields.map(field => `--column ${field}=HEADER`);
  return `No column for ${missingFields.join(', ')} among the headers ${quotedNames}. Pass ${columnOptions.join(' ')}.`;
}
