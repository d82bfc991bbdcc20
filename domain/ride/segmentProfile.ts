import {
  MAX_SEGMENT_COUNT,
  type RideSegment,
  type Terrain,
} from '../../model/segment';
import { calculateGradePct, type ProfileSample } from './createProfile';
import { DEFAULT_BPM_BY_TERRAIN } from './terrainBpm';

const GRADE_THRESHOLD_PCT = 3;
export const MIN_SEGMENT_DURATION_S = 60;
/** Keeps floating-point error from turning a grade of exactly 3 % into a climb. */
const GRADE_EPSILON_PCT = 1e-6;

interface Span {
  start: ProfileSample;
  end: ProfileSample;
  type: Terrain;
}

function classifyTerrain(start: ProfileSample, end: ProfileSample): Terrain {
  const gradePct = calculateGradePct(start, end);
  if (Math.abs(gradePct) <= GRADE_THRESHOLD_PCT + GRADE_EPSILON_PCT) {
    return 'cruise';
  }
  return gradePct > 0 ? 'climb' : 'descent';
}

function getDurationS({ start, end }: Span): number {
  return Math.round(end.tS) - Math.round(start.tS);
}

function getGradePct({ start, end }: Span): number {
  return calculateGradePct(start, end);
}

/** Appends `span`, or extends the last of `spans` when it has the same type. */
function appendSpan(spans: Span[], span: Span): void {
  const last = spans.at(-1);
  if (last?.type === span.type) {
    last.end = span.end;
  } else {
    spans.push(span);
  }
}

/** Merges `spans[index]` into the neighbour with the nearest grade, classifies the result, and joins equal neighbours. */
function mergeSpan(spans: Span[], index: number): void {
  const gradePct = getGradePct(spans[index]);
  const [previousDifference, nextDifference] = [
    spans[index - 1],
    spans[index + 1],
  ].map(span => (span ? Math.abs(getGradePct(span) - gradePct) : Infinity));
  const neighbourIndex =
    previousDifference <= nextDifference ? index - 1 : index + 1;
  let firstIndex = Math.min(index, neighbourIndex);
  let lastIndex = firstIndex + 1;

  const type = classifyTerrain(spans[firstIndex].start, spans[lastIndex].end);
  if (spans[firstIndex - 1]?.type === type) {
    firstIndex -= 1;
  }
  if (spans[lastIndex + 1]?.type === type) {
    lastIndex += 1;
  }
  spans.splice(firstIndex, lastIndex - firstIndex + 1, {
    start: spans[firstIndex].start,
    end: spans[lastIndex].end,
    type,
  });
}

function findShortestDurationS(spans: Span[]): number {
  return spans.reduce(
    (minimumS, span) => Math.min(minimumS, getDurationS(span)),
    Infinity,
  );
}

function needsMerge(spanCount: number, shortestS: number): boolean {
  return (
    spanCount > MAX_SEGMENT_COUNT ||
    (spanCount > 1 && shortestS < MIN_SEGMENT_DURATION_S)
  );
}

/** Each pass merges the spans that tie for the shortest duration. */
function mergeShortSpans(spans: Span[]): void {
  let shortestS = findShortestDurationS(spans);
  while (needsMerge(spans.length, shortestS)) {
    for (let index = spans.length - 1; index >= 0; index -= 1) {
      const isShortest =
        index < spans.length && getDurationS(spans[index]) === shortestS;
      if (isShortest && needsMerge(spans.length, shortestS)) {
        mergeSpan(spans, index);
      }
    }
    shortestS = findShortestDurationS(spans);
  }
}

/** Splits `profile` into contiguous climbs, cruises and descents, each with its default BPM. */
export function segmentProfile(profile: ProfileSample[]): RideSegment[] {
  const spans: Span[] = [];
  for (let index = 1; index < profile.length; index += 1) {
    const start = profile[index - 1];
    const end = profile[index];
    appendSpan(spans, { start, end, type: classifyTerrain(start, end) });
  }
  mergeShortSpans(spans);
  return spans.map(span => ({
    startS: Math.round(span.start.tS),
    endS: Math.round(span.end.tS),
    type: span.type,
    // `|| 0` replaces negative zero.
    gradePct: Number(getGradePct(span).toFixed(1)) || 0,
    bpm: DEFAULT_BPM_BY_TERRAIN[span.type],
  }));
}
