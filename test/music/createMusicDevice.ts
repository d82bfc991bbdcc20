import { vi } from 'vitest';
import { waitForTimeout } from '../../domain/waitForTimeout';
import { createMusicStores } from '../../stores/music/MusicStores';
import { createFakeMusicServices } from '../fakes/createFakeMusicServices';
import { SharedStorage } from '../sync/SharedStorage';

function createServices() {
  return {
    ...createFakeMusicServices(),
    api: { taste: { matchSongs: vi.fn().mockRejectedValue(new Error()) } },
    keyValueStore: new SharedStorage(),
    permissionService: {
      requestPermission: vi.fn().mockResolvedValue('granted'),
    },
  };
}

/** The music stores of one offline device. Pass its `services` to another call to restart it. */
export function createMusicDevice(services = createServices()) {
  const { deviceMusic, musicScan } = createMusicStores(services);

  /** Every fake resolves in a microtask, so the queue is empty after one macrotask. */
  async function waitForAnalysis<Result>(action: Promise<Result>) {
    const result = await action;
    await waitForTimeout(0);
    return result;
  }

  return {
    services,
    deviceMusic,
    musicScan,
    listSongs: () => deviceMusic.getState().songs,
    pickFiles(files: Record<string, Uint8Array>) {
      services.musicFiles.pickedFiles = files;
      return waitForAnalysis(musicScan.getState().addPickedFiles());
    },
    /** Replaces the user's own files with `files`, and scans. */
    scanFiles(files: Record<string, Uint8Array>) {
      const { ownFiles } = services.musicFiles;
      ownFiles.clear();
      Object.entries(files).forEach(entry => ownFiles.set(...entry));
      return waitForAnalysis(musicScan.getState().scanDevice());
    },
  };
}
