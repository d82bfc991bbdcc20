import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../../stores/StoresContext';
import { IntervalsPanel } from './IntervalsPanel';
import { SteadyRunPanel } from './SteadyRunPanel';

export function RunPanel(): ReactElement {
  const runKind = useStore(useStores().build, state => state.settings.runKind);
  return runKind === 'intervals' ? <IntervalsPanel /> : <SteadyRunPanel />;
}
