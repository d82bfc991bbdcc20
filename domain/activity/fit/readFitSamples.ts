import type { ParsedFit } from 'fit-file-parser';
import type { Sample } from '../Recording';

export type FitRecord = NonNullable<ParsedFit['records']>[number];
type FitEvent = NonNullable<ParsedFit['events']>[number];

interface Pause {
  startS: number;
  endS: number;
}

export function convertToEpochSeconds(
  timestamp: Date | string | undefined,
): number | null {
  return timestamp instanceof Date ? timestamp.getTime() / 1000 : null;
}

function readSample(record: FitRecord): Sample {
  return {
    timeS: convertToEpochSeconds(record.timestamp),
    lat: record.position_lat ?? null,
    lon: record.position_long ?? null,
    eleM: record.enhanced_altitude ?? record.altitude ?? null,
    distanceM: record.distance ?? null,
    cadence: record.cadence
      ? record.cadence + (record.fractional_cadence ?? 0)
      : null,
    isAfterPause: false,
  };
}

/** Some devices spread the values of one second over several records. */
function mergeSimultaneousRecords(records: FitRecord[]): FitRecord[] {
  const merged: FitRecord[] = [];
  let previousTimeS: number | null = null;
  for (const record of records) {
    const timeS = convertToEpochSeconds(record.timestamp);
    const isSimultaneous = timeS !== null && timeS === previousTimeS;
    merged.push(isSimultaneous ? { ...merged.pop(), ...record } : record);
    previousTimeS = timeS;
  }
  return merged;
}

/** Returns each span from a timer stop to the next start. */
function findPauses(timerEvents: FitEvent[]): Pause[] {
  const pauses: Pause[] = [];
  let stopTimeS: number | null = null;
  for (const event of timerEvents) {
    const timeS = convertToEpochSeconds(event.timestamp);
    if (String(event.event_type).startsWith('stop')) {
      stopTimeS ??= timeS;
    } else if (
      event.event_type === 'start' &&
      stopTimeS !== null &&
      timeS !== null
    ) {
      pauses.push({ startS: stopTimeS, endS: timeS });
      stopTimeS = null;
    }
  }
  return pauses.filter(pause => pause.endS > pause.startS);
}

/** Drops the samples recorded during `pauses`, and marks the first one after each. */
function applyPauses(samples: Sample[], pauses: Pause[]): Sample[] {
  const activeSamples: Sample[] = [];
  let pauseIndex = 0;
  for (const sample of samples) {
    const timeS = sample.timeS ?? -Infinity;
    let isAfterPause = false;
    while (pauseIndex < pauses.length && pauses[pauseIndex].endS <= timeS) {
      isAfterPause = true;
      pauseIndex += 1;
    }
    const isPaused =
      pauseIndex < pauses.length && timeS > pauses[pauseIndex].startS;
    if (!isPaused) {
      activeSamples.push(isAfterPause ? { ...sample, isAfterPause } : sample);
    }
  }
  return activeSamples;
}

/** Returns one sample for each timestamp at which the timer was running. */
export function readFitSamples(
  records: FitRecord[],
  timerEvents: FitEvent[],
): Sample[] {
  return applyPauses(
    mergeSimultaneousRecords(records).map(readSample),
    findPauses(timerEvents),
  );
}
