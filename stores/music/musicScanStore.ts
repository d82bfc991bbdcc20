import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ScanResult } from '../../domain/music/ScanResult';
import type { DeviceFile } from '../../model/deviceSong';
import type { TasteApi } from '../../services/api/TasteApi';
import type { AppServices } from '../../services/AppServices';
import { StoredValue } from '../StoredValue';
import type { DeviceMusicStore } from './deviceMusicStore';
import { LibraryScanner, type ScanProgress } from './LibraryScanner';
import { matchCatalogTempos } from './matchCatalogTempos';
import type { SongTable } from './SongTable';

export type MusicScanServices = Pick<
  AppServices,
  'keyValueStore' | 'musicFiles' | 'permissionService'
> & { api: { taste: Pick<TasteApi, 'matchSongs'> } };

/** An action resolves to null when it is cancelled, denied or fails. */
interface MusicScanState {
  /** Null unless a scan runs. `totalCount` is 0 while the directories are listed. */
  progress: ScanProgress | null;
  isPermissionDenied: boolean;
  /** True when the last scan could not read or write the library. */
  hasFailed: boolean;
  addPickedFiles(): Promise<ScanResult | null>;
  /** Asks for the permission that `scanLocation` needs, and retries unplayable files. Later rescans include that location. */
  scanDevice(): Promise<ScanResult | null>;
  /** Finds new, moved and missing files. */
  rescanFiles(): Promise<ScanResult | null>;
  cancelScan(): void;
}

export type MusicScanStore = StoreApi<MusicScanState>;

type Scan = (scanner: LibraryScanner) => Promise<ScanResult>;

export function createMusicScanStore(
  { api, keyValueStore, musicFiles, permissionService }: MusicScanServices,
  table: SongTable,
  deviceMusic: DeviceMusicStore,
): MusicScanStore {
  const storedIsPermitted = new StoredValue(
    keyValueStore,
    'device/musicScan',
    z.boolean(),
  );
  let currentScanner: LibraryScanner | null = null;
  let lastScan: Promise<ScanResult | null> = Promise.resolve(null);

  const store = createStore<MusicScanState>(() => ({
    progress: null,
    isPermissionDenied: false,
    hasFailed: false,

    async addPickedFiles() {
      const files = await musicFiles.pickFiles().catch(() => {
        store.setState({ hasFailed: true });
        return [];
      });
      if (files.length === 0) {
        return null;
      }
      store.setState({ isPermissionDenied: false });
      return queueScan(scanner => scanner.addPickedFiles(files));
    },

    async scanDevice() {
      if (!(await requestPermission())) {
        return null;
      }
      return queueScan(scanner =>
        scanner.reconcileFiles(listFiles, { retriesProblems: true }),
      );
    },

    rescanFiles: () =>
      queueScan(scanner =>
        scanner.reconcileFiles(listFiles, { retriesProblems: false }),
      ),

    cancelScan: () => currentScanner?.cancelScan(),
  }));

  async function requestPermission(): Promise<boolean> {
    const status = await permissionService.requestPermission('music');
    const isGranted = status === 'granted';
    storedIsPermitted.writeValueIfPossible(isGranted);
    store.setState({ isPermissionDenied: !isGranted });
    return isGranted;
  }

  /** Once the permission is revoked, the scanned songs cannot play, so they count as missing. */
  async function listFiles(): Promise<DeviceFile[]> {
    const canScan =
      musicFiles.scanLocation === 'documents' ||
      (storedIsPermitted.readValue() && (await requestPermission()));
    const copies = await musicFiles.listCopies();
    const scannedFiles = canScan ? await musicFiles.scanFiles() : [];
    return copies.concat(scannedFiles);
  }

  /** Scans run one after another, so that none lists a copy that another is still adding. */
  function queueScan(scan: Scan): Promise<ScanResult | null> {
    lastScan = lastScan.then(() => runScan(scan));
    return lastScan;
  }

  async function runScan(scan: Scan): Promise<ScanResult | null> {
    store.setState({
      progress: { doneCount: 0, totalCount: 0 },
      hasFailed: false,
    });
    currentScanner = new LibraryScanner(musicFiles, table, progress =>
      store.setState({ progress }),
    );
    try {
      await table.loadSongs();
      const result = await scan(currentScanner);
      if (result.addedCount > 0) {
        // Without a connection, the songs wait for their measurement.
        matchCatalogTempos(api.taste, table).catch(() => undefined);
      }
      deviceMusic.getState().analyzeNewSongs();
      return result;
    } catch {
      store.setState({ hasFailed: true });
      return null;
    } finally {
      store.setState({ progress: null });
    }
  }

  return store;
}
