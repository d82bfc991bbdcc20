import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Stepper } from '../../../components/Stepper';
import {
  DISTANCE_UNITS,
  formatDistance,
  getKilometresPerUnit,
} from '../../../domain/format/distance';
import { formatMinutes } from '../../../domain/format/time';
import { clampNumber } from '../../../domain/math/clampNumber';
import { estimateDurationS } from '../../../domain/ride/createRide';
import {
  DEFAULT_AVERAGE_SPEED_KMH,
  MAX_AVERAGE_SPEED_KMH,
  MIN_AVERAGE_SPEED_KMH,
} from '../../../model/ride';
import type { Units } from '../../../model/user';
import { Body, Caption } from '../../../theme/text';

interface AverageSpeedFormProps {
  distanceM: number;
  initialSpeedKmh?: number;
  units: Units;
  onSubmit(speedKmh: number): void;
}

export function AverageSpeedForm({
  distanceM,
  initialSpeedKmh = DEFAULT_AVERAGE_SPEED_KMH,
  units,
  onSubmit,
}: AverageSpeedFormProps): ReactElement {
  const kilometresPerUnit = getKilometresPerUnit(units);
  const minSpeed = Math.ceil(MIN_AVERAGE_SPEED_KMH / kilometresPerUnit);
  const maxSpeed = Math.floor(MAX_AVERAGE_SPEED_KMH / kilometresPerUnit);
  const [speed, setSpeed] = useState(
    clampNumber(
      Math.round(initialSpeedKmh / kilometresPerUnit),
      minSpeed,
      maxSpeed,
    ),
  );
  const speedKmh = speed * kilometresPerUnit;
  return (
    <>
      <Body $color="textSecondary">
        Your average speed, without stops, puts the hills in the right place.
      </Body>
      <Stepper
        label="Average speed"
        size="result"
        value={speed}
        min={minSpeed}
        max={maxSpeed}
        onChange={setSpeed}
      />
      <Caption $align="center">
        {DISTANCE_UNITS[units].speedSymbol} · {formatDistance(distanceM, units)}{' '}
        in {formatMinutes(estimateDurationS(distanceM, speedKmh))}
      </Caption>
      <Button
        variant="primary"
        label="Use this speed"
        onPress={() => onSubmit(speedKmh)}
      />
    </>
  );
}
