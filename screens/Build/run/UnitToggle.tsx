import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { TouchTarget } from '../../../components/IconButton';
import { useStores } from '../../../stores/StoresContext';
import { Caption, LARGE_TEXT_MAX_SCALE } from '../../../theme/text';

/** Switches the profile's units. */
export function UnitToggle({ onToggle }: { onToggle(): void }): ReactElement {
  const { value: profile, updateFields } = useStore(useStores().profile);
  const isMetric = profile.units === 'metric';

  function toggleUnits(): void {
    updateFields({ units: isMetric ? 'imperial' : 'metric' });
    onToggle();
  }

  return (
    <TouchTarget
      aria-label={isMetric ? 'Switch to miles' : 'Switch to kilometres'}
      onPress={toggleUnits}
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
