import { useMemo } from 'react';
import { useToasts } from '../../../components/useToasts';
import { describeScanResult } from '../../../domain/format/deviceMusicText';
import type { ScanResult } from '../../../domain/music/ScanResult';
import { useStores } from '../../../stores/StoresContext';

interface ScanActions {
  pickFiles(): Promise<void>;
  scanDevice(): Promise<void>;
  /** Says nothing unless something changed. */
  rescanFiles(): Promise<void>;
}

/** The actions of MusicScanStore, each followed by a toast of its result. */
export function useScanActions(): ScanActions {
  const { musicScan } = useStores();
  const { showToast } = useToasts();
  return useMemo(() => {
    function showResult(result: ScanResult | null, unchangedText = ''): void {
      const text = result && (describeScanResult(result) || unchangedText);
      if (text) {
        showToast(text);
      }
    }

    const { addPickedFiles, scanDevice, rescanFiles } = musicScan.getState();
    return {
      pickFiles: async () => showResult(await addPickedFiles()),
      scanDevice: async () =>
        showResult(await scanDevice(), 'No new songs found.'),
      rescanFiles: async () => showResult(await rescanFiles()),
    };
  }, [musicScan, showToast]);
}
