import axios from 'axios';
import type { AppServices } from '../services/AppServices';
import type { KeyValueStore } from '../services/KeyValueStore';
import { DEV_STATUS_PATH, type DevStatus } from './devSettings';
import { serverlessExportService } from './export/serverlessExportService';
import { FakeApiClient } from './fakeApi/FakeApiClient';

/**
 * Replaces the API in `services` with FakeApiClient when the dev process has no server. The fake gets
 * its own local storage, so that its accounts never mix with the real server's.
 */
export async function createDevServices(
  services: AppServices,
  serverUrl: string,
  createKeyValueStore: (id: string) => KeyValueStore,
): Promise<AppServices> {
  const { data } = await axios.get<DevStatus>(serverUrl + DEV_STATUS_PATH);
  if (data.hasServer) {
    return services;
  }
  return {
    ...services,
    api: new FakeApiClient({
      serverUrl,
      serverStore: createKeyValueStore('fake-server'),
      networkMonitor: services.networkMonitor,
    }),
    exportService: serverlessExportService,
    keyValueStore: createKeyValueStore('fake-client'),
  };
}
