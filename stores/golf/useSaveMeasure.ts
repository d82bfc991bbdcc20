import { createUuid } from '../../domain/createUuid';
import {
  createSwingMeasure,
  type SwingMeasureInput,
} from '../../domain/golf/swingMeasure';
import { useStores } from '../StoresContext';

/** With an `id`, it replaces that measure. */
type MeasureDraft = Pick<SwingMeasureInput, 'method' | 'kind' | 'swings'> &
  Partial<SwingMeasureInput>;

/** Returns a function that stores a measure and returns its id, or null when the storage is full. */
export function useSaveMeasure(): (draft: MeasureDraft) => string | null {
  const { swingMeasures } = useStores();
  return draft => {
    const measure = createSwingMeasure({
      id: createUuid(),
      createdAt: new Date().toISOString(),
      ...draft,
    });
    return swingMeasures.getState().saveItem(measure) ? measure.id : null;
  };
}
