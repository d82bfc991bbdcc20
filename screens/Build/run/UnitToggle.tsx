import type { ReactElement } from 'react';
import { TouchTarget } from '../../../components/TouchTarget';
import type { Units } from '../../../model/user';
import { Caption, LARGE_TEXT_MAX_SCALE } from '../../../theme/text';

interface UnitToggleProps {
  units: Units;
  onChange(units: Units): void;
}

export function UnitToggle({ units, onChange }: UnitToggleProps): ReactElement {
  const isMetric = units === 'metric';
  return (
    <TouchTarget
      aria-label={isMetric ? 'Switch to miles' : 'Switch to kilometres'}
      onPress={() => onChange(isMetric ? 'imperial' : 'metric')}
    >
      <Caption maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        <UnitSymbol symbol="km" isSelected={isMetric} /> /{' '}
        <UnitSymbol symbol="mi" isSelected={!isMetric} />
      </Caption>
    </TouchTarget>
  );
}

function UnitSymbol({
  symbol,
  isSelected,
}: {
  symbol: string;
  isSelected: boolean;
}): ReactElement {
  return (
    <Caption
      $color={isSelected ? 'accent' : 'textSecondary'}
      $weight={isSelected ? 'semiBold' : 'regular'}
    >
      {symbol}
    </Caption>
  );
}
