import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useStores } from '../../../stores/StoresContext';

const OPTIONS = [
  { value: 'steady', label: 'Steady pace' },
  { value: 'intervals', label: 'Intervals' },
] as const;

export function RunKindSwitch(): ReactElement {
  const { build } = useStores();
  const value = useStore(build, state => state.settings.runKind);
  return (
    <SegmentedControl
      label="Kind of run"
      options={OPTIONS}
      value={value}
      onChange={runKind => build.getState().updateSettings({ runKind })}
    />
  );
}
