import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import type { Units } from '../../../model/user';
import { AverageSpeedForm } from './AverageSpeedForm';

interface AverageSpeedSheetProps extends PropsWithChildren {
  distanceM: number;
  initialSpeedKmh: number;
  units: Units;
  onSubmit(speedKmh: number): void;
  onClose(): void;
}

export function AverageSpeedSheet({
  distanceM,
  initialSpeedKmh,
  units,
  onSubmit,
  onClose,
  children,
}: AverageSpeedSheetProps): ReactElement {
  const [speedKmh, setSpeedKmh] = useState(initialSpeedKmh);
  return (
    <Sheet
      title="How fast will you ride?"
      hasUnsavedInput={speedKmh !== initialSpeedKmh}
      onClose={onClose}
    >
      <AverageSpeedForm
        distanceM={distanceM}
        speedKmh={speedKmh}
        units={units}
        onChange={setSpeedKmh}
        onSubmit={onSubmit}
      />
      {children}
    </Sheet>
  );
}
