import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useToasts } from '../../components/useToasts';
import { KIND_NOUNS } from '../../domain/golf/swingText';
import type { SwingMeasure } from '../../model/swing';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { MeasureResult } from './MeasureResult';
import { ResultButtons } from './ResultButtons';

export function SwingResultScreen({
  navigation,
  route,
}: ScreenProps<'SwingResult'>): ReactElement {
  const { showUndoToast } = useToasts();
  const { golf, swingMeasures } = useStores();
  // Keeps the content on the screen during the closing transition.
  const [deletedMeasure, setDeletedMeasure] = useState<SwingMeasure>();
  const measure =
    useStore(swingMeasures, state =>
      state.items.find(({ id }) => id === route.params.measureId),
    ) ?? deletedMeasure;

  function deleteMeasure(item: SwingMeasure): void {
    const undoDeletion = swingMeasures.getState().deleteItem(item.id);
    if (!undoDeletion) {
      return;
    }
    setDeletedMeasure(item);
    navigation.goBack();
    showUndoToast('Measure deleted', () => {
      const newId = undoDeletion();
      if (newId) {
        golf.getState().replaceMeasureId(item, newId);
      }
    });
  }

  if (!measure) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          illustration="golf"
          title="This measure isn't here"
          message="It may have been deleted, here or on another device."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <StackHeader title={`Your ${KIND_NOUNS[measure.kind]}`}>
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label="Delete measure"
            onPress={() => deleteMeasure(measure)}
          />
        </StackHeader>
      }
      footer={<ResultButtons measure={measure} />}
    >
      <MeasureResult measure={measure} />
    </Screen>
  );
}
