import { useEffect } from 'react';
import { showToast } from '../../../components/ToastHost';
import { useStores } from '../../../stores/StoresContext';

/** Offers Undo after an import has replaced the Run form's values. */
export function useRunImportToast(): void {
  const { activityImport } = useStores();
  useEffect(
    () =>
      activityImport.subscribe(({ step, resetImport }) => {
        if (step.name === 'done' && step.undoImport) {
          const { undoImport } = step;
          showToast('Run imported', {
            label: 'Undo',
            onPress() {
              undoImport();
              resetImport();
            },
          });
        }
      }),
    [activityImport],
  );
}
