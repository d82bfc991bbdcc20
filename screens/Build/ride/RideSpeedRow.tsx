import { useState, type ReactElement } from 'react';
import { ListCard, ListRow } from '../../../components/ListRow';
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

interface RideSpeedRowProps {
  /** As stored, without its finish time applied. */
  ride: Ride;
  units: Units;
  onChange(finishTimeS: number | null): void;
}

/** Sets a ride's average speed, or its finish time when it has no distance. */
export function RideSpeedRow({
  ride,
  units,
  onChange,
}: RideSpeedRowProps): ReactElement {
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
      <ListCard>
        <ListRow
          icon={distanceM ? 'speedometer' : 'timer-outline'}
          label={distanceM ? 'Your speed' : 'Finish time'}
          value={formatValue(finishTimeS)}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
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
