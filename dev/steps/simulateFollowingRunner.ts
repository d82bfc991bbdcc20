import { createRandom } from '../../domain/math/createRandom';
import { TempoFollower } from '../../domain/steps/TempoFollower';

const TARGET_SPM = 170;
const DURATION_S = 3600;
const INITIAL_DURATION_S = 60;

interface FollowingRunner {
  /** Each reading is the music's cadence plus `leadSpm`, with uniform noise of ±`variationSpm`. */
  leadSpm: number;
  variationSpm: number;
  /** Unless it is 0, the runner first keeps this distance from the target for a minute, whatever the music does. */
  initialOffsetSpm?: number;
  seed: number;
}

/** Returns the music's distance from the runner's initial cadence, for each second of an hour. */
export function simulateFollowingRunner({
  leadSpm,
  variationSpm,
  initialOffsetSpm = 0,
  seed,
}: FollowingRunner): number[] {
  const random = createRandom(seed);
  const follower = new TempoFollower(TARGET_SPM);
  const initialSpm = TARGET_SPM + initialOffsetSpm;
  let musicSpm = TARGET_SPM;
  const leadingDurationS = initialOffsetSpm === 0 ? 0 : INITIAL_DURATION_S;
  for (let timeS = 0; timeS < leadingDurationS; timeS++) {
    musicSpm = follower.addEstimate({ gait: 'run', cadenceSpm: initialSpm });
  }
  return Array.from({ length: DURATION_S }, () => {
    const noiseSpm = variationSpm * (2 * random() - 1);
    musicSpm = follower.addEstimate({
      gait: 'run',
      cadenceSpm: musicSpm + leadSpm + noiseSpm,
    });
    return musicSpm - initialSpm;
  });
}
