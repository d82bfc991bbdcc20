import type { ReactElement } from 'react';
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
  MAX_AVERAGE_SPEED_KMH,
  MIN_AVERAGE_SPEED_KMH,
} from '../../../model/ride';
import type { Units } from '../../../model/user';
import { Body, Caption } from '../../../theme/text';

interface AverageSpeedFormProps {
  distanceM: number;
  speedKmh: number;
  units: Units;
  onChange(speedKmh: number): void;
  /** Receives the speed as shown, which is a whole number in `units`. */
  onSubmit(speedKmh: number): void;
}

export function AverageSpeedForm({
  distanceM,
  speedKmh,
  units,
  onChange,
  onSubmit,
}: AverageSpeedFormProps): ReactElement {
  const kilometresPerUnit = getKilometresPerUnit(units);
  const minSpeed = Math.ceil(MIN_AVERAGE_SPEED_KMH / kilometresPerUnit);
  const maxSpeed = Math.floor(MAX_AVERAGE_SPEED_KMH / kilometresPerUnit);
  const speed = clampNumber(
    Math.round(speedKmh / kilometresPerUnit),
    minSpeed,
    maxSpeed,
  );
  const roundedSpeedKmh = speed * kilometresPerUnit;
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
        onChange={nextSpeed => onChange(nextSpeed * kilometresPerUnit)}
      />
      <Caption $align="center">
        {DISTANCE_UNITS[units].speedSymbol} · {formatDistance(distanceM, units)}{' '}
        in {formatMinutes(estimateDurationS(distanceM, roundedSpeedKmh))}
      </Caption>
      <Button
        variant="primary"
        label="Use this speed"
        onPress={() => onSubmit(roundedSpeedKmh)}
      />
    </>
  );
}
