import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { IconButton } from '../../components/IconButton';
import { NameSheet } from '../../components/NameSheet';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { WorkoutCard } from '../../components/section/WorkoutCard';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { createWorkoutSegments } from '../../domain/workout/createWorkoutSegments';
import { findWorkoutError } from '../../domain/workout/sections';
import { convertRowsToBlocks } from '../../domain/workout/workoutRows';
import { workoutSchema } from '../../model/workout';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { useRunner } from '../../stores/workout/useRunner';
import { LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { AddItemSheet } from './AddItemSheet';
import { RowMenuSheet } from './RowMenuSheet';
import { WorkoutImportStatus } from './WorkoutImportStatus';
import { WorkoutRowList } from './WorkoutRowList';
import { WorkoutSectionSheet, type SectionEdit } from './WorkoutSectionSheet';

type OpenSheet =
  | { type: 'name' | 'add' }
  | { type: 'menu'; index: number }
  | { type: 'section'; edit: SectionEdit };

/** Edits the draft of `stores.workoutEditor`. */
export function WorkoutScreen({
  navigation,
}: ScreenProps<'Workout'>): ReactElement {
  const { profile, workoutEditor } = useStores();
  const {
    draft,
    history,
    editDraft,
    undoEdit,
    importFile,
    saveDraft,
    openEmptyWorkout,
  } = useStore(workoutEditor);
  const units = useStore(profile, state => state.value.units);
  const runner = useRunner();
  const { isNarrow } = useLayoutSize();
  const blocks = useMemo(() => convertRowsToBlocks(draft.rows), [draft.rows]);
  const errorMessage = findWorkoutError(blocks);
  const segments = useMemo(
    () => (errorMessage ? [] : createWorkoutSegments(blocks, runner)),
    [blocks, errorMessage, runner],
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const closeSheet = (): void => setSheet(null);
  const editSection = (edit: SectionEdit): void =>
    setSheet({ type: 'section', edit });

  // The guard must render as inactive before the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Tabs', { screen: 'Build' });
    }
  }, [isSaved, navigation]);

  // A file from another app opens this screen without opening a workout first.
  useEffect(() => () => openEmptyWorkout('run'), [openEmptyWorkout]);

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={draft.sport === 'run' ? 'Run workout' : 'Ride workout'}
          dismissal="close"
        >
          <TextButton
            label="Import"
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            onPress={() => importFile()}
          />
        </StackHeader>
      }
      footer={
        <>
          <WorkoutImportStatus />
          {errorMessage !== null && (
            <Notice tone="error" message={errorMessage} />
          )}
          <ButtonRow>
            <IconButton
              variant="outlined"
              icon="undo"
              label="Undo"
              disabled={history.length === 0}
              onPress={undoEdit}
            />
            <Button
              icon="plus"
              label="Add"
              onPress={() => setSheet({ type: 'add' })}
            />
            <Button
              grow
              variant="primary"
              label={isNarrow ? 'Use' : 'Use this workout'}
              accessibilityLabel="Use this workout"
              disabled={segments.length === 0 || isSaved}
              onPress={() => setIsSaved(saveDraft())}
            />
          </ButtonRow>
        </>
      }
    >
      <WorkoutRowList
        onEditSection={editSection}
        onOpenMenu={index => setSheet({ type: 'menu', index })}
      >
        <WorkoutCard
          plan={{ ...draft, blocks }}
          segments={segments}
          units={units}
          chartHeight={SIZES.chartMedium}
        >
          <IconButton
            icon="pencil-outline"
            color="accent"
            label="Rename workout"
            onPress={() => setSheet({ type: 'name' })}
          />
        </WorkoutCard>
        {draft.notices.length > 0 && (
          <Notice message={draft.notices.join(' ')} />
        )}
      </WorkoutRowList>
      {sheet?.type === 'name' && (
        <NameSheet
          title="Rename workout"
          initialName={draft.name}
          schema={workoutSchema.shape.name}
          onSave={name => {
            editDraft({ name });
            return true;
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'add' && (
        <AddItemSheet onEditSection={editSection} onClose={closeSheet} />
      )}
      {sheet?.type === 'menu' && (
        <RowMenuSheet index={sheet.index} onClose={closeSheet} />
      )}
      {sheet?.type === 'section' && (
        <WorkoutSectionSheet {...sheet.edit} onClose={closeSheet} />
      )}
      <DiscardChangesGuard hasChanges={history.length > 0 && !isSaved} />
    </Screen>
  );
}
