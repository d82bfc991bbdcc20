import type { MusicServices } from '../../services/MusicServices';
import {
  createDeviceMusicStore,
  type DeviceMusicStore,
} from './deviceMusicStore';
import {
  createMusicScanStore,
  type MusicScanServices,
  type MusicScanStore,
} from './musicScanStore';
import { SongTable } from './SongTable';

export interface MusicStores {
  deviceMusic: DeviceMusicStore;
  musicScan: MusicScanStore;
}

export function createMusicStores(
  services: MusicServices & MusicScanServices,
): MusicStores {
  const table = new SongTable(services.musicStorage);
  const deviceMusic = createDeviceMusicStore(services, table);
  return {
    deviceMusic,
    musicScan: createMusicScanStore(services, table, deviceMusic),
  };
}
