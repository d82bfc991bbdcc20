import {
  calculateDistanceM,
  hasPosition,
  type PositionedSample,
} from './position';
import type { Sample } from './Recording';

/** 108 km/h. */
const MIN_SPIKE_SPEED_MPS = 30;
/** A spike is this many times as far from its neighbours as they are from each other. */
const MIN_SPIKE_DISTANCE_RATIO = 10;

function isSpike(
  sample: PositionedSample,
  [first, second]: PositionedSample[],
): boolean {
  const gapS = Math.abs((sample.timeS ?? 0) - (first.timeS ?? 0));
  const distanceM = calculateDistanceM(sample, first);
  return (
    gapS > 0 &&
    distanceM > gapS * MIN_SPIKE_SPEED_MPS &&
    distanceM > calculateDistanceM(first, second) * MIN_SPIKE_DISTANCE_RATIO
  );
}

/** Returns the two positions nearest to `index`, an adjacent one first. */
function getNeighbours(
  positions: PositionedSample[],
  index: number,
): PositionedSample[] {
  if (index === 0) {
    return [positions[1], positions[2]];
  }
  return [positions[index - 1], positions[index + 1] ?? positions[index - 2]];
}

/** Clears each single position that is far from the track, such as a stale first fix. */
export function removePositionSpikes(samples: Sample[]): Sample[] {
  const positions = samples.filter(hasPosition);
  if (positions.length < 3) {
    return samples;
  }
  const spikes = new Set<Sample>(
    positions.filter((position, index) =>
      isSpike(position, getNeighbours(positions, index)),
    ),
  );
  return samples.map(sample =>
    spikes.has(sample) ? { ...sample, lat: null, lon: null } : sample,
  );
}
