import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { Choice } from '../../components/ChoiceSheet';
import { HeightSheet } from '../../components/HeightSheet';
import { ListCard, ListRow } from '../../components/ListRow';
import { formatHeight } from '../../domain/format/height';
import type { Units } from '../../model/user';
import type { Appearance } from '../../stores/appearanceStore';
import { useStores } from '../../stores/StoresContext';

const UNIT_CHOICES: Choice<Units>[] = [
  { value: 'metric', label: 'Metric', detail: 'Kilometres and centimetres' },
  { value: 'imperial', label: 'Imperial', detail: 'Miles, feet and inches' },
];

const APPEARANCE_CHOICES: Choice<Appearance>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System', detail: 'Follows your device' },
];

export function PreferenceList(): ReactElement {
  const stores = useStores();
  const {
    value: { units, heightCm },
    updateFields,
  } = useStore(stores.profile);
  const { appearance, setAppearance } = useStore(stores.appearance);
  const [isEditingHeight, setIsEditingHeight] = useState(false);
  return (
    <>
      <ListCard>
        <ChoiceRow
          icon="ruler"
          label="Units"
          choices={UNIT_CHOICES}
          value={units}
          onChange={value => updateFields({ units: value })}
        />
        <ListRow
          icon="human-male-height"
          label="Height"
          value={heightCm === null ? 'Not set' : formatHeight(heightCm, units)}
          onPress={() => setIsEditingHeight(true)}
        />
        <ChoiceRow
          icon="theme-light-dark"
          label="Appearance"
          choices={APPEARANCE_CHOICES}
          value={appearance}
          onChange={setAppearance}
        />
      </ListCard>
      {isEditingHeight && (
        <HeightSheet
          heightCm={heightCm}
          units={units}
          clearLabel={heightCm === null ? undefined : 'Clear'}
          onSave={value => updateFields({ heightCm: value })}
          onClose={() => setIsEditingHeight(false)}
        />
      )}
    </>
  );
}
