import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { NumberField } from '../../components/NumberField';
import { SectionEditorSheet } from '../../components/section/SectionEditorSheet';
import {
  SegmentedControl,
  type SegmentedOption,
} from '../../components/SegmentedControl';
import { EFFORT_STYLES } from '../../components/segmentStyles';
import { TextField } from '../../components/TextField';
import { createUuid } from '../../domain/createUuid';
import { EFFORT_NAMES } from '../../domain/format/segmentText';
import { describeEstimateLimit } from '../../domain/format/workoutText';
import type { Runner } from '../../domain/run/Runner';
import { isSameJson } from '../../domain/sync/isSameJson';
import { convertLength, setEffort } from '../../domain/workout/sectionEdits';
import { createSection, getSectionBpm } from '../../domain/workout/sections';
import {
  insertRows,
  replaceRow,
  type WorkoutSectionRow,
} from '../../domain/workout/workoutRows';
import {
  MAX_CUE_NOTE_LENGTH,
  MAX_SECTION_NAME_LENGTH,
} from '../../model/segment';
import type { SectionLength, WorkoutSection } from '../../model/workout';
import { useStores } from '../../stores/StoresContext';
import { useRunner } from '../../stores/workout/useRunner';
import { Row } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { useSectionFields } from './useSectionFields';

const LENGTH_OPTIONS: SegmentedOption<SectionLength['type']>[] = [
  { value: 'time', label: 'By time' },
  { value: 'distance', label: 'By distance' },
  { value: 'open', label: 'Open end' },
];

export interface SectionEdit {
  /** Null for a new section. */
  row: WorkoutSectionRow | null;
  /** Where a new section is inserted. */
  index: number;
}

/** The section editor for a workout's section. */
export function WorkoutSectionSheet({
  row,
  index,
  onClose,
}: SectionEdit & { onClose(): void }): ReactElement {
  const { profile, workoutEditor } = useStores();
  const {
    draft: { rows, sport },
    editDraft,
  } = useStore(workoutEditor);
  const units = useStore(profile, state => state.value.units);
  const runner = useRunner();
  const initialSection = row?.section ?? createSection(sport, 'steady', runner);
  const [section, setSection] = useState(initialSection);
  const editSection = (changes: Partial<WorkoutSection>): void =>
    setSection({ ...section, ...changes });
  const fields = useSectionFields(section, units, editSection);
  const limitText =
    sport === 'run' &&
    section.bpm === null &&
    describeEstimateLimit(section.paceSPerKm, units);

  function saveSection(): void {
    const newRow: WorkoutSectionRow = {
      type: 'section',
      key: row?.key ?? createUuid(),
      section: {
        ...section,
        name: section.name.trim() || EFFORT_NAMES[section.effort],
        cueNote: section.cueNote.trim(),
      },
    };
    editDraft({
      rows: row ? replaceRow(rows, newRow) : insertRows(rows, index, [newRow]),
    });
    onClose();
  }

  return (
    <SectionEditorSheet
      title={row?.section.name ?? 'New section'}
      effort={section.effort}
      color={EFFORT_STYLES[section.effort].color}
      bpm={getSectionBpm(section, runner)}
      bpmCaption={describeBpmSource(section, runner)}
      bpmAction={
        section.bpm === null
          ? undefined
          : {
              label: sport === 'run' ? 'Follow the pace' : 'Follow the cadence',
              onPress: () => editSection({ bpm: null }),
            }
      }
      hasUnsavedInput={!isSameJson(section, initialSection)}
      onChangeEffort={effort =>
        setSection(setEffort(section, effort, sport, runner))
      }
      onChangeBpm={bpm => editSection({ bpm })}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label="Done"
          disabled={!fields.every(({ isValid }) => isValid)}
          onPress={saveSection}
        />
      }
      lengthFields={
        <>
          <SegmentedControl
            label="Length"
            options={LENGTH_OPTIONS}
            value={section.length.type}
            onChange={type =>
              editSection({ length: convertLength(section, type) })
            }
          />
          <Row $gap="sm" $align="flex-start" $wrap>
            {fields.map(field => (
              <NumberField
                key={field.label}
                grow
                label={field.label}
                maxLength={8}
                keyboardType={field.keyboardType}
                trailing={<Caption>{field.unit}</Caption>}
                error={
                  field.isValid || field.isTyping ? null : field.errorMessage
                }
                {...field.inputProps}
              />
            ))}
          </Row>
        </>
      }
    >
      {limitText && (
        <Caption>{limitText} Set the BPM yourself to change it.</Caption>
      )}
      <TextField
        selectTextOnFocus
        label="Name"
        value={section.name}
        placeholder={EFFORT_NAMES[section.effort]}
        maxLength={MAX_SECTION_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={name => editSection({ name })}
      />
      <TextField
        label="Cue note"
        value={section.cueNote}
        placeholder="Optional, like “Relax your shoulders”"
        maxLength={MAX_CUE_NOTE_LENGTH}
        returnKeyType="done"
        onChangeText={cueNote => editSection({ cueNote })}
      />
    </SectionEditorSheet>
  );
}

function describeBpmSource(
  { bpm, cadenceRpm }: WorkoutSection,
  { ownCadence }: Runner,
): string {
  if (bpm !== null) {
    return 'BPM, fixed';
  }
  if (cadenceRpm !== null) {
    return 'BPM, from the cadence';
  }
  return ownCadence
    ? 'BPM, from the pace and your own cadence'
    : 'BPM, estimated from the pace';
}
