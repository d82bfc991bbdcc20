import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { HeightSheet } from '../../../components/HeightSheet';
import { ListCard, ListRow } from '../../../components/ListRow';
import { formatHeight } from '../../../domain/format/height';
import type { RunSettings } from '../../../model/runSettings';
import { useStores } from '../../../stores/StoresContext';
import { CadenceSheet } from './CadenceSheet';
import { useRunSettings } from './useRunSettings';

/** The two ways to refine the estimated cadence: a height, or the cadence itself. */
export function StrideSettings({
  cadenceSpm,
}: {
  cadenceSpm: number;
}): ReactElement {
  const { settings, updateSettings, units, heightCm } = useRunSettings();
  const hasProfileHeight = useStore(
    useStores().profile,
    state => state.value.heightCm !== null,
  );
  const [openSheet, setOpenSheet] = useState<'height' | 'cadence' | null>(null);
  const hasOwnCadence = settings.importedCadenceSpm !== null;
  const clearHeightLabel = hasProfileHeight ? 'Use profile' : 'Clear';

  return (
    <>
      <ListCard>
        {!hasOwnCadence && (
          <ListRow
            icon="human-male-height"
            label="Height"
            value={
              heightCm === null ? 'Optional' : formatHeight(heightCm, units)
            }
            onPress={() => setOpenSheet('height')}
          />
        )}
        <ListRow
          icon="shoe-print"
          label="Cadence"
          value={`${cadenceSpm} · ${describeCadenceSource(settings)}`}
          onPress={() => setOpenSheet('cadence')}
        />
      </ListCard>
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
          isClearable={hasOwnCadence}
          onSave={importedCadenceSpm =>
            updateSettings({ importedCadenceSpm, source: 'manual' })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function describeCadenceSource({
  importedCadenceSpm,
  source,
}: RunSettings): string {
  if (importedCadenceSpm === null) {
    return 'estimated';
  }
  return source === 'manual' ? 'set by you' : `from your .${source} file`;
}
