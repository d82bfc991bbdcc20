export type ActivityFileType = 'fit' | 'gpx' | 'tcx';

/** `other` is a declared sport such as swimming; `unknown` can be a run or a ride. */
export type Sport = 'run' | 'ride' | 'other' | 'unknown';

export interface ActivityPoint {
  lat: number | null;
  lon: number | null;
  /** As recorded, spikes included. */
  eleM: number | null;
  /** Cumulative, without the distance covered during pauses. */
  distanceM: number;
  /** Cumulative moving time; 0 throughout a route without time. */
  tS: number;
  /** True when recording was paused between the previous point and this one. */
  isAfterPause: boolean;
  /** True when the athlete stood still between the previous point and this one. */
  isStanding: boolean;
}

/** A run, ride or planned route read from a file. It is never stored or sent. */
export interface Activity {
  /** The name inside the file, or else the file's name without its extension. */
  name: string;
  fileType: ActivityFileType;
  isFromZip: boolean;
  sport: Sport;
  /** ISO 8601. Null for a planned route. */
  startedAt: string | null;
  /** Null for an indoor recording that measured no distance. */
  distanceM: number | null;
  /** Whole seconds. Null for a route without time. */
  movingTimeS: number | null;
  /** Whole steps per minute of both feet. Null without cadence, and for pedal or swimming strokes. */
  cadenceSpm: number | null;
  /** The device's own total, where the file has one. */
  deviceAscentM: number | null;
  /** True for a route, whose time is missing or a planner's estimate. */
  isPlanned: boolean;
  /** True when the file is cut off or damaged, so that this is only the start of the activity. */
  isTruncated: boolean;
  points: ActivityPoint[];
}
