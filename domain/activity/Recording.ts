import type { ActivityFileType, Sport } from '../../model/activity';

/** One FIT record, GPX point or TCX trackpoint. A missing value is null. */
export interface Sample {
  /** Seconds since the Unix epoch. */
  timeS: number | null;
  lat: number | null;
  lon: number | null;
  eleM: number | null;
  /** The device's cumulative distance. */
  distanceM: number | null;
  /** As stored: steps of one foot or of both, or pedal revolutions, per minute. */
  cadence: number | null;
  isAfterPause: boolean;
}

/** What a file states about one activity, in the same form for every file type. */
export interface Recording {
  fileType: ActivityFileType;
  name: string | null;
  declaredSport: Sport;
  samples: Sample[];
  totalDistanceM: number | null;
  totalTimeS: number | null;
  totalAscentM: number | null;
  /** Steps of both feet. */
  totalStepCount: number | null;
  /** As stored, like a sample's cadence. */
  averageCadence: number | null;
  /** True when the file logs its timer, so that `isAfterPause` marks every pause. */
  hasTimerEvents: boolean;
  /** True for a course or a route, whose times are a planner's estimates. */
  isPlanned: boolean;
  isTruncated: boolean;
}

export function createSample(isAfterPause: boolean): Sample {
  return {
    timeS: null,
    lat: null,
    lon: null,
    eleM: null,
    distanceM: null,
    cadence: null,
    isAfterPause,
  };
}

export function createRecording(fileType: ActivityFileType): Recording {
  return {
    fileType,
    name: null,
    declaredSport: 'unknown',
    samples: [],
    totalDistanceM: null,
    totalTimeS: null,
    totalAscentM: null,
    totalStepCount: null,
    averageCadence: null,
    hasTimerEvents: false,
    isPlanned: false,
    isTruncated: false,
  };
}
