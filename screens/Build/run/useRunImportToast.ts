import { useEffect } from 'react';
import { useToasts } from '../../../components/useToasts';
import { useStores } from '../../../stores/StoresContext';

/** Offers Undo after an import has replaced the Run form's values. */
export function useRunImportToast(): void {
  const { showUndoToast } = useToasts();
  const { activityImport } = useStores();
  useEffect(
    () =>
      activityImport.subscribe(({ step, resetImport }) => {
        if (step.name === 'done' && step.undoImport) {
          const { undoImport } = step;
          showUndoToast('Run imported', () => {
            undoImport();
            resetImport();
          });
        }
      }),
    [activityImport, showUndoToast],
  );
}
