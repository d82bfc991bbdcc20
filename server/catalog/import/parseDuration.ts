import { calculateQuantile } from '../../../domain/math/statistics';
import { parseDecimal } from './parseCells';

const GROUPED_INTEGER = /^\d{1,3}(?:[\s,.'’]\d{3})+$/;
const CLOCK_TIME = /^\d+(?::[0-5]\d){1,2}(?:\.\d+)?$/;
const MILLISECOND_S = 0.001;
const MINUTE_S = 60;
const DAY_S = 86_400;

/** Each pattern matches the end of a normalized header or of a cell. */
const UNITS = [
  { pattern: /(?:ms|milliseconds)$/i, unitS: MILLISECOND_S },
  { pattern: /(?:mins?|minutes)$/i, unitS: MINUTE_S },
  { pattern: /(?:s|secs?|seconds)$/i, unitS: 1 },
];

const MAX_MEDIAN_SECONDS = 7000;
/**
 * The unit of plain numbers, by their median. A spreadsheet stores a time as a fraction of a day:
 * 3:30 is 0.0024, or 0.146 when it was read as hours and minutes.
 */
const UNITS_BY_MEDIAN = [
  { maxMedian: 0.01, unitS: DAY_S },
  { maxMedian: 0.4, unitS: DAY_S / MINUTE_S },
  { maxMedian: 15, unitS: MINUTE_S },
  { maxMedian: MAX_MEDIAN_SECONDS, unitS: 1 },
];

export interface DurationFormat {
  /** The seconds in one unit of a plain number. */
  unitS: number;
  /** True when a spreadsheet has read "3:30" as hours and minutes, and saved it as "03:30:00". */
  isClockShifted: boolean;
}

export function detectDurationFormat(
  header: string,
  cells: string[],
): DurationFormat {
  return {
    unitS: findUnit(header)?.unitS ?? inferUnit(cells),
    isClockShifted:
      calculatePositiveMedian(cells.map(parseClockTime)) > MAX_MEDIAN_SECONDS,
  };
}

/** Returns whole seconds, or null when `cell` is not a plausible duration. */
export function parseDuration(
  cell: string,
  format: DurationFormat,
): number | null {
  const text = cell.normalize('NFKC');
  const clockTimeS = parseClockTime(
    format.isClockShifted ? text.replace(/(:\d\d):00$/, '$1') : text,
  );
  const durationS = Math.round(clockTimeS ?? parseQuantity(text, format.unitS));
  return durationS > 0 && durationS <= DAY_S ? durationS : null;
}

function parseClockTime(text: string): number | null {
  return CLOCK_TIME.test(text)
    ? text.split(':').reduce((totalS, part) => totalS * 60 + Number(part), 0)
    : null;
}

/** Returns the seconds in a number with an optional unit, or 0. */
function parseQuantity(text: string, defaultUnitS: number): number {
  const unit = findUnit(text);
  const unitS = unit?.unitS ?? defaultUnitS;
  const number = unit ? text.replace(unit.pattern, '').trim() : text;
  const isGrouped = unitS === MILLISECOND_S && GROUPED_INTEGER.test(number);
  return (
    unitS * (parseDecimal(isGrouped ? number.replace(/\D/g, '') : number) ?? 0)
  );
}

function findUnit(text: string): (typeof UNITS)[number] | undefined {
  return UNITS.find(({ pattern }) => pattern.test(text));
}

function inferUnit(cells: string[]): number {
  const median = calculatePositiveMedian(cells.map(parseDecimal));
  if (median === 0) {
    return 1;
  }
  const unit = UNITS_BY_MEDIAN.find(({ maxMedian }) => median <= maxMedian);
  return unit?.unitS ?? MILLISECOND_S;
}

function calculatePositiveMedian(values: (number | null)[]): number {
  return calculateQuantile(
    values.map(value => value ?? 0).filter(value => value > 0),
    0.5,
  );
}
