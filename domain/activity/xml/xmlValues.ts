import { ActivityFileError } from '../ActivityFileError';

/** What exporters write for a value that the sensor did not deliver. */
const MISSING_VALUE = /^(?:nan|null|none|undefined|n\/a|-?inf(?:inity)?)$/i;
const DATE_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(\.\d+)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/;

/** Accepts a decimal comma, which exporters write when they format in the phone's locale. */
export function parseNumber(text: string | undefined): number | null {
  if (!text) {
    return null;
  }
  const value = Number(text.replace(',', '.'));
  if (Number.isFinite(value)) {
    return value;
  }
  if (MISSING_VALUE.test(text)) {
    return null;
  }
  throw new ActivityFileError('invalidValue', text);
}

/** Returns seconds since the Unix epoch. A time without an offset is UTC. */
export function parseTime(text: string | undefined): number | null {
  if (!text) {
    return null;
  }
  const match = DATE_TIME.exec(text);
  if (match) {
    const [
      ,
      date,
      time,
      fraction = '0',
      offsetHours = '+00',
      offsetMinutes = '00',
    ] = match;
    const timeMs = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
    if (!Number.isNaN(timeMs)) {
      return timeMs / 1000 + Number(fraction);
    }
  }
  if (MISSING_VALUE.test(text)) {
    return null;
  }
  throw new ActivityFileError('invalidValue', text);
}
