import type { ComponentType, ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Mode } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MODE_OPTIONS } from '../../components/modeOptions';
import { Gutter } from '../../theme/layout';
import { GolfPanel } from './golf/GolfPanel';
import { ImportQuestionSheet } from './import/ImportQuestionSheet';
import { MusicSourceButton } from './MusicSourceButton';
import { RidePanel } from './ride/RidePanel';
import { RunPanel } from './run/RunPanel';
import { useRunImportToast } from './run/useRunImportToast';
import { TempoPanel } from './tempo/TempoPanel';
import { WorkoutChip } from './workout/WorkoutChip';
import { WorkoutPanel } from './workout/WorkoutPanel';

const PANELS: Record<Mode, ComponentType> = {
  tempo: TempoPanel,
  run: RunPanel,
  golf: GolfPanel,
  ride: RidePanel,
};

export function BuildScreen(): ReactElement {
  const { activityImport, build } = useStores();
  const mode = useStore(build, state => state.settings.mode);
  const Panel = PANELS[mode];
  const sport = mode === 'run' || mode === 'ride' ? mode : null;
  const isWorkout = useStore(build, ({ settings }) =>
    mode === 'run'
      ? settings.runKind === 'intervals'
      : settings.rideKind === 'workout',
  );
  useRunImportToast();

  function selectMode(nextMode: Mode): void {
    activityImport.getState().resetImport();
    build.getState().updateSettings({ mode: nextMode });
  }

  return (
    <Screen
      hasTwoColumns
      isScrollable={false}
      header={
        <TabHeader title="Build" subtitle={<MusicSourceButton />}>
          {sport && <WorkoutChip sport={sport} isSelected={isWorkout} />}
        </TabHeader>
      }
    >
      <Gutter>
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={selectMode}
        />
      </Gutter>
      {sport && isWorkout ? (
        <WorkoutPanel key={sport} sport={sport} />
      ) : (
        <Panel />
      )}
      <ImportQuestionSheet />
    </Screen>
  );
}
