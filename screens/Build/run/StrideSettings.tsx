import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionSheet } from '../../../components/ActionSheet';
import { HeightSheet } from '../../../components/HeightSheet';
import {
  ListCard,
  ListRow,
  type ListRowProps,
} from '../../../components/ListRow';
import { formatPaceWithUnit } from '../../../domain/format/distance';
import { formatHeight } from '../../../domain/format/height';
import { getGoalCadence } from '../../../domain/run/Runner';
import type { RunSettings } from '../../../model/runSettings';
import { useStores } from '../../../stores/StoresContext';
import { useRunner } from '../../../stores/workout/useRunner';
import { CadenceSheet } from './CadenceSheet';
import { MeasureCadenceSheet } from './MeasureCadenceSheet';
import { useRunSettings } from './useRunSettings';

interface StrideSettingsProps {
  /** A workout has several paces, so the row names the one that the cadence belongs to. */
  isForWorkout?: boolean;
}

/** One row that opens the ways to refine the estimated cadence: a height, an entered cadence or a measured one. */
export function StrideSettings({
  isForWorkout = false,
}: StrideSettingsProps): ReactElement {
  const { settings, updateSettings, units } = useRunSettings();
  const runner = useRunner();
  const { goalPaceSPerKm, heightCm, ownCadence } = runner;
  const cadenceSpm = getGoalCadence(runner);
  // A steady run uses `ownCadence` at the goal pace, and a workout at the pace that it was set for.
  const paceSPerKm =
    isForWorkout && ownCadence ? ownCadence.paceSPerKm : goalPaceSPerKm;
  const paceText = formatPaceWithUnit(paceSPerKm, units);
  const hasProfileHeight = useStore(
    useStores().profile,
    state => state.value.heightCm !== null,
  );
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'height' | 'cadence' | 'measurement' | null
  >(null);
  const hasOwnCadence = ownCadence !== null;
  const clearHeightLabel = hasProfileHeight ? 'Use profile' : 'Clear';
  const heightText = heightCm === null ? null : formatHeight(heightCm, units);
  const cadenceText = `${cadenceSpm} · ${describeCadenceSource(settings)}`;

  const heightAction: ListRowProps = {
    icon: 'human-male-height',
    label: 'Height',
    detail: 'Refines the estimate',
    value: heightText ?? 'Optional',
    onPress: () => setOpenSheet('height'),
  };
  const cadenceActions: ListRowProps[] = [
    {
      icon: 'shoe-print',
      label: 'Cadence',
      detail: `Steps a minute at ${paceText}`,
      value: cadenceText,
      onPress: () => setOpenSheet('cadence'),
    },
    {
      icon: 'run',
      label: 'Measure my cadence',
      detail: 'Jog for 20 seconds',
      hasChevron: true,
      onPress: () => setOpenSheet('measurement'),
    },
  ];

  return (
    <>
      <ListCard>
        <ListRow
          icon="shoe-print"
          label="Your stride"
          detail={isForWorkout && hasOwnCadence ? `At ${paceText}` : undefined}
          value={
            hasOwnCadence ? cadenceText : (heightText ?? 'Height or cadence')
          }
          onPress={() => setOpenSheet('menu')}
        />
      </ListCard>
      {openSheet === 'menu' && (
        <ActionSheet
          title="Your stride"
          actions={
            hasOwnCadence ? cadenceActions : [heightAction, ...cadenceActions]
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'height' && (
        <HeightSheet
          heightCm={heightCm}
          units={units}
          clearLabel={settings.heightCm === null ? undefined : clearHeightLabel}
          onSave={value => updateSettings({ heightCm: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'cadence' && (
        <CadenceSheet
          cadenceSpm={cadenceSpm}
          paceText={paceText}
          isClearable={hasOwnCadence}
          onSave={importedCadenceSpm =>
            updateSettings({
              importedCadenceSpm,
              cadencePaceSPerKm: paceSPerKm,
              source: 'manual',
            })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'measurement' && (
        <MeasureCadenceSheet
          onEnterCadence={() => setOpenSheet('cadence')}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function describeCadenceSource({
  importedCadenceSpm,
  measuredCadenceSpm,
  source,
}: RunSettings): string {
  if (importedCadenceSpm === null) {
    return 'estimated';
  }
  if (source !== 'manual') {
    return `from your .${source} file`;
  }
  return importedCadenceSpm === measuredCadenceSpm ? 'measured' : 'set by you';
}
