import { parse } from 'csv-parse/sync';
import {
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

/** Returns the line and separator in the start of a table that give the most known columns. */
export function findHeader(text: string, options: HeaderOptions): TableHeader {
  const [header] = listCandidates(text, options).sort(
    (first, second) =>
      Object.keys(second.columns).length - Object.keys(first.columns).length ||
      second.names.length - first.names.length,
  );
  if (!header || text.trim() === '') {
    throw new Error('The table is empty.');
  }
  assertRequiredColumns(header, options.columnOverrides ?? {});
  return header;
}

function listCandidates(text: string, options: HeaderOptions): TableHeader[] {
  const lines = [...text.matchAll(/[^\r\n]*(?:\r\n|\r|\n|$)/g)];
  const separators = options.separator ? [options.separator] : SEPARATORS;
  return lines.slice(0, MAX_HEADER_LINE_NUMBER).flatMap((line, lineIndex) =>
    separators.map(separator => {
      const [names = []] = parse(line[0], {
        delimiter: separator,
        relax_quotes: true,
        skip_records_with_error: true,
      });
      return {
        lineNumber: lineIndex + 1,
        endIndex: line.index + line[0].length,
        separator,
        names,
        columns: mapColumns(names, options.columnOverrides),
      };
    }),
  );
}

function assertRequiredColumns(
  { names, columns }: TableHeader,
  overrides: ColumnOverrides,
): void {
  const expectedFields = new Set([
    ...REQUIRED_FIELDS,
    ...(Object.keys(overrides) as Field[]),
  ]);
  const missingFields = [...expectedFields].filter(field => !columns[field]);
  if (missingFields.length === 0) {
    return;
  }
  const quotedNames = names
    .map(name => JSON.stringify(name))
    .join(', ')
    .slice(0, MAX_QUOTED_HEADER_LENGTH);
  if (names.length === 1) {
    throw new Error(
      `No known separator in the header ${quotedNames}. Pass it with --separator.`,
    );
  }
  const options = missingFields.map(field => `--column ${field}=HEADER`);
  throw new Error(
    `No column for ${missingFields.join(', ')} among the headers ${quotedNames}. Pass ${options.join(' ')}.`,
  );
}
