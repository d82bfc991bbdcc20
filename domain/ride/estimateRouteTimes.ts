import { calculateGradePct, type ProfileSample } from './createProfile';

/** An approximation for steady effort: a 5 % climb takes twice the time of the flat. */
const CLIMB_SLOWDOWN_PER_PCT = 0.2;
const DESCENT_SPEEDUP_PER_PCT = 0.12;
/** Braking and air resistance limit the speed on steeper descents. */
const MAX_DESCENT_SPEED_RATIO = 1.8;

/** Returns the time per metre at `gradePct`, relative to the flat. */
function calculateRelativePace(gradePct: number): number {
  if (gradePct >= 0) {
    return 1 + gradePct * CLIMB_SLOWDOWN_PER_PCT;
  }
  return (
    1 /
    Math.min(MAX_DESCENT_SPEED_RATIO, 1 - gradePct * DESCENT_SPEEDUP_PER_PCT)
  );
}

/** Distributes `durationS` over a route without time: slower uphill and faster downhill. */
export function estimateRouteTimes(
  profile: ProfileSample[],
  durationS: number,
): ProfileSample[] {
  let totalPace = 0;
  const cumulativePaces = profile.map((sample, index) => {
    if (index > 0) {
      totalPace += calculateRelativePace(
        calculateGradePct(profile[index - 1], sample),
      );
    }
    return totalPace;
  });
  return profile.map((sample, index) => ({
    ...sample,
    tS: durationS * (cumulativePaces[index] / totalPace),
  }));
}
