import { useState, type ReactElement } from 'react';
import { TextButton } from '../../../components/TextButton';
import { formatSpeed } from '../../../domain/format/activityText';
import { formatClock } from '../../../domain/format/time';
import {
  calculateSpeedKmh,
  estimateDurationS,
  getRideDurationS,
} from '../../../domain/ride/createRide';
import type { Ride } from '../../../model/ride';
import type { Units } from '../../../model/user';
import { AverageSpeedSheet } from './AverageSpeedSheet';
import { FinishTimeSheet } from './FinishTimeSheet';

interface RideSpeedButtonProps {
  /** As stored, without its finish time applied. */
  ride: Ride;
  units: Units;
  onChange(finishTimeS: number | null): void;
}

/** Sets a ride's average speed, or its finish time when it has no distance. */
export function RideSpeedButton({
  ride,
  units,
  onChange,
}: RideSpeedButtonProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { distanceM } = ride;
  const importedTimeS = getRideDurationS(ride);
  const finishTimeS = ride.finishTimeS ?? importedTimeS;

  function formatValue(timeS: number): string {
    return distanceM
      ? formatSpeed(calculateSpeedKmh(distanceM, timeS), units)
      : formatClock(timeS);
  }

  function submitTime(timeS: number | null): void {
    setIsEditing(false);
    onChange(timeS);
  }

  function renderSheet(): ReactElement {
    const resetButton = finishTimeS !== importedTimeS && (
      <TextButton
        label={`Reset to ${formatValue(importedTimeS)}`}
        onPress={() => submitTime(null)}
      />
    );
    return distanceM ? (
      <AverageSpeedSheet
        distanceM={distanceM}
        initialSpeedKmh={calculateSpeedKmh(distanceM, finishTimeS)}
        units={units}
        onSubmit={speedKmh =>
          submitTime(estimateDurationS(distanceM, speedKmh))
        }
        onClose={() => setIsEditing(false)}
      >
        {resetButton}
      </AverageSpeedSheet>
    ) : (
      <FinishTimeSheet
        initialTimeS={finishTimeS}
        onSubmit={submitTime}
        onClose={() => setIsEditing(false)}
      >
        {resetButton}
      </FinishTimeSheet>
    );
  }

  return (
    <>
      <TextButton
        icon={distanceM ? 'speedometer' : 'timer-outline'}
        label={formatValue(finishTimeS)}
        accessibilityLabel={`${distanceM ? 'Your speed' : 'Finish time'}: ${formatValue(finishTimeS)}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && renderSheet()}
    </>
  );
}
