import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { TasteApi } from '../../services/api/TasteApi';
import type { AppServices } from '../../services/AppServices';
import { StoredValue } from '../StoredValue';
import type { DeviceMusicStore } from './deviceMusicStore';
import { LibraryScanner, type ScanResult } from './LibraryScanner';
import { matchCatalogTempos } from './matchCatalogTempos';
import type { SongTable } from './SongTable';

export type MusicScanServices = Pick<
  AppServices,
  'keyValueStore' | 'musicFiles' | 'permissionService'
> & { api: { taste: Pick<TasteApi, 'matchSongs'> } };

/** Each action resolves to null when it is cancelled or fails. */
interface MusicScanState {
  /** Null unless a scan runs. `totalCount` is 0 while the directories are listed. */
  progress: { doneCount: number; totalCount: number } | null;
  problem: 'permissionDenied' | 'storageFailed' | null;
  addPickedFiles(): Promise<ScanResult | null>;
  /** Asks for the permission that `scanLocation` needs. Later rescans include that location. */
  scanDevice(): Promise<ScanResult | null>;
  /** Finds new, moved and missing files. */
  rescanFiles(): Promise<ScanResult | null>;
}

export type MusicScanStore = StoreApi<MusicScanState>;

export function createMusicScanStore(
  { api, keyValueStore, musicFiles, permissionService }: MusicScanServices,
  table: SongTable,
  deviceMusic: DeviceMusicStore,
): MusicScanStore {
  const wasScanPermitted = new StoredValue(
    keyValueStore,
    'device/musicScan',
    z.boolean(),
  );

  return createStore<MusicScanState>(set => {
    async function runScan(
      scanFiles: (scanner: LibraryScanner) => Promise<ScanResult>,
    ): Promise<ScanResult | null> {
      set({ progress: { doneCount: 0, totalCount: 0 }, problem: null });
      try {
        await table.loadSongs();
        const result = await scanFiles(
          new LibraryScanner(musicFiles, table, progress => set({ progress })),
        );
        if (result.addedCount > 0) {
          // Without a connection, the songs wait for their measurement.
          matchCatalogTempos(api.taste, table).catch(() => undefined);
        }
        deviceMusic.getState().analyzeNewSongs();
        return result;
      } catch {
        set({ problem: 'storageFailed' });
        return null;
      } finally {
        set({ progress: null });
      }
    }

    async function requestScanPermission(): Promise<boolean> {
      const status = await permissionService.requestPermission('music');
      const isGranted = status === 'granted';
      wasScanPermitted.writeValueIfPossible(isGranted);
      set({ problem: isGranted ? null : 'permissionDenied' });
      return isGranted;
    }

    /** Without access to `scanLocation`, its songs cannot play, so they count as missing. */
    function rescan(shouldRequestAccess: boolean): Promise<ScanResult | null> {
      return queueScan(async scanner => {
        const hasAccess =
          musicFiles.scanLocation === 'documents' ||
          (shouldRequestAccess && (await requestScanPermission()));
        const copies = await musicFiles.listCopies();
        const scannedFiles = hasAccess ? await musicFiles.scanFiles() : [];
        return scanner.reconcileFiles([...copies, ...scannedFiles]);
      });
    }

    let lastScan: Promise<ScanResult | null> = Promise.resolve(null);
    /** Scans run one after another, so that none lists a copy that another is still adding. */
    function queueScan(
      scanFiles: (scanner: LibraryScanner) => Promise<ScanResult>,
    ): Promise<ScanResult | null> {
      lastScan = lastScan.then(() => runScan(scanFiles));
      return lastScan;
    }

    return {
      progress: null,
      problem: null,

      async addPickedFiles() {
        const files = await musicFiles.pickFiles().catch(() => {
          set({ problem: 'storageFailed' });
          return [];
        });
        return files.length === 0
          ? null
          : queueScan(scanner => scanner.addPickedFiles(files));
      },

      scanDevice: () => rescan(true),

      rescanFiles: () => rescan(wasScanPermitted.readValue() ?? false),
    };
  });
}
