import { Buffer } from 'buffer';
import { useState } from 'react';
import type { LibraryImportResult } from '../../domain/library/importLibrary';
import { createMemoryFile, type ReadableFile } from '../../model/readableFile';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../StoresContext';
import { useAbortController } from '../useAbortController';
import { waitForModule } from '../waitForModule';
import { saveLibraryImport } from './saveLibraryImport';

const PASTED_LIST_NAME = 'Pasted list';

type ImportStep =
  | { name: 'idle'; error?: unknown }
  | { name: 'importing'; fileName: string }
  | { name: 'done'; result: LibraryImportResult };

interface LibraryImportControls {
  step: ImportStep;
  progressPct: number;
  /** Opens the file picker. The file replaces the import `replacedId`. */
  importFile(replacedId?: string): Promise<void>;
  /** Resolves to true when the songs are stored. */
  importText(text: string): Promise<boolean>;
  /** Cancels the import, or dismisses its outcome. */
  resetImport(): void;
}

/** Runs one import at a time, and stores it only when all of it has succeeded. Unmounting cancels it. */
export function useLibraryImport(): LibraryImportControls {
  const { api, filePicker } = useServices();
  const { libraryImports } = useStores();
  const { createSignal, abortTask } = useAbortController();
  const [step, setStep] = useState<ImportStep>({ name: 'idle' });
  const [progressPct, setProgressPct] = useState(0);

  async function runImport(
    file: ReadableFile,
    replacedId?: string,
  ): Promise<boolean> {
    const signal = createSignal();
    setProgressPct(0);
    setStep({ name: 'importing', fileName: file.name });
    try {
      // The parsers are large, so they load on first use. In a browser, that is a request.
      const { importLibrary } = await waitForModule(
        import('../../domain/library/importLibrary'),
      );
      const result = await importLibrary(
        file,
        songs => api.taste.matchSongs(songs, signal),
        {
          signal,
          onProgress: fraction => setProgressPct(Math.round(fraction * 100)),
        },
      );
      saveLibraryImport(libraryImports, file.name, result, replacedId);
      setStep({ name: 'done', result });
      return true;
    } catch (error) {
      if (!signal.aborted) {
        setStep({ name: 'idle', error });
      }
      return false;
    }
  }

  return {
    step,
    progressPct,
    async importFile(replacedId) {
      try {
        const [file] = await filePicker.pickFiles({ kind: 'library' });
        if (file) {
          await runImport(file, replacedId);
          await file.dispose();
        }
      } catch (error) {
        setStep({ name: 'idle', error });
      }
    },
    importText: text =>
      runImport(createMemoryFile(PASTED_LIST_NAME, Buffer.from(text))),
    resetImport() {
      abortTask();
      setStep({ name: 'idle' });
    },
  };
}
