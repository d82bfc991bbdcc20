import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '../../../components/Chip';
import { useStores } from '../../../stores/StoresContext';

/** Switches Run mode between a steady pace and intervals. */
export function IntervalsChip(): ReactElement {
  const { build } = useStores();
  const runKind = useStore(build, state => state.settings.runKind);
  return (
    <Chip
      icon="square-wave"
      label="Intervals"
      isSelected={runKind === 'intervals'}
      onChange={isSelected =>
        build
          .getState()
          .updateSettings({ runKind: isSelected ? 'intervals' : 'steady' })
      }
    />
  );
}
