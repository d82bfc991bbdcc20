import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  SegmentedControl,
  type SegmentedOption,
} from '../../../components/SegmentedControl';
import { useStores } from '../../../stores/StoresContext';

const OPTIONS: SegmentedOption<'hold' | 'follow'>[] = [
  { value: 'hold', label: 'Hold target' },
  { value: 'follow', label: 'Follow my steps', icon: 'run' },
];

export function TempoModeControl(): ReactElement {
  const { steps } = useStores();
  const isFollowOn = useStore(steps, state => state.isFollowOn);
  return (
    <SegmentedControl
      label="Tempo"
      options={OPTIONS}
      value={isFollowOn ? 'follow' : 'hold'}
      onChange={value =>
        steps.getState().changeSettings({ isFollowOn: value === 'follow' })
      }
    />
  );
}
