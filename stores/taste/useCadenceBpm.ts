import { convertCadenceToBpm } from '../../domain/run/cadence';
import { getGoalCadence } from '../../domain/run/Runner';
import { useRunner } from '../workout/useRunner';

/** The tempo of the steady run that is set on the Build screen. */
export function useCadenceBpm(): number {
  return convertCadenceToBpm(getGoalCadence(useRunner()));
}
