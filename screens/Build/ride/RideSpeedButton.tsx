import { useState, type ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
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
import { AverageSpeedForm } from './AverageSpeedForm';
import { FinishTimeForm } from './FinishTimeForm';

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

  return (
    <>
      <TextButton
        icon={distanceM ? 'speedometer' : 'timer-outline'}
        label={formatValue(finishTimeS)}
        accessibilityLabel={`${distanceM ? 'Your speed' : 'Finish time'}: ${formatValue(finishTimeS)}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet
          title={
            distanceM ? 'How fast will you ride?' : 'How long will you ride?'
          }
          onClose={() => setIsEditing(false)}
        >
          {distanceM ? (
            <AverageSpeedForm
              distanceM={distanceM}
              initialSpeedKmh={calculateSpeedKmh(distanceM, finishTimeS)}
              units={units}
              onSubmit={speedKmh =>
                submitTime(estimateDurationS(distanceM, speedKmh))
              }
            />
          ) : (
            <FinishTimeForm initialTimeS={finishTimeS} onSubmit={submitTime} />
          )}
          {finishTimeS !== importedTimeS && (
            <TextButton
              label={`Reset to ${formatValue(importedTimeS)}`}
              onPress={() => submitTime(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
