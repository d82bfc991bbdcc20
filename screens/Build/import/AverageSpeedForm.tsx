import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Stepper } from '../../../components/Stepper';
import {
  DISTANCE_UNITS,
  formatDistance,
  getKilometresPerUnit,
} from '../../../domain/format/distance';
import { formatMinutes } from '../../../domain/format/time';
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
  units: Units;
  onSubmit(speedKmh: number): void;
}

export function AverageSpeedForm({
  distanceM,
  units,
  onSubmit,
}: AverageSpeedFormProps): ReactElement {
  const kilometresPerUnit = getKilometresPerUnit(units);
  const [speed, setSpeed] = useState(
    Math.round(DEFAULT_AVERAGE_SPEED_KMH / kilometresPerUnit),
  );
  const speedKmh = speed * kilometresPerUnit;
  return (
    <>
      <Body $color="textSecondary">
        This route has no times. Your average speed puts the hills in the right
        place.
      </Body>
      <Stepper
        label="Average speed"
        size="result"
        value={speed}
        min={Math.ceil(MIN_AVERAGE_SPEED_KMH / kilometresPerUnit)}
        max={Math.floor(MAX_AVERAGE_SPEED_KMH / kilometresPerUnit)}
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
