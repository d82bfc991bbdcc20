import { setImmediate as flushPromises } from 'node:timers/promises';
import { HttpApiClient } from '../../services/api/HttpApiClient';
import { HttpTransport } from '../../services/api/HttpTransport';
import type { SyncApi } from '../../services/api/SyncApi';
import { ListenerSet } from '../../services/ListenerSet';
import { createSessionStore } from '../../stores/sessionStore';
import { createSyncedStores } from '../../stores/sync/SyncedStores';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { MemoryStore } from '../fakes/MemoryStore';
import { MemoryTokenStore } from '../fakes/MemoryTokenStore';
import type { TestServer } from '../server/testServer';
import { ManualClock } from './ManualClock';
import { UnreliableConnection } from './UnreliableConnection';

/** Changes what a device sends or receives. */
export type ProtocolVariant = (api: SyncApi) => SyncApi;

interface DeviceOptions {
  clockOffsetMs: number;
  applyVariant?: ProtocolVariant;
  keyValueStore: MemoryStore;
  tokenStore: MemoryTokenStore;
}

/** The app's real stores and HTTP client, on an unreliable connection to the real server. */
export class SimulatedDevice {
  readonly connection = new UnreliableConnection();
  /** Everything that a restart discards. */
  app: ReturnType<SimulatedDevice['launchApp']>;
  private readonly options: DeviceOptions;

  constructor(
    private readonly testServer: TestServer,
    options: Partial<DeviceOptions> = {},
  ) {
    this.options = {
      clockOffsetMs: 0,
      keyValueStore: new MemoryStore(),
      tokenStore: new MemoryTokenStore(),
      ...options,
    };
    this.app = this.launchApp(true);
  }

  async signIn(email: string) {
    const { requestCode, signInWithCode } = this.app.session.getState();
    await requestCode(email);
    await signInWithCode({
      email,
      code: this.testServer.mailer.getLatestCode(email),
    });
  }

  restartApp() {
    this.connection.abandonCall();
    this.app = this.launchApp(this.app.networkMonitor.isOnline());
  }

  async setOnline(isOnline: boolean) {
    this.app.networkMonitor.setOnline(isOnline);
    if (!isOnline) {
      await this.connection.failCall();
    }
  }

  /** Runs one sync without faults. */
  async syncReliably() {
    await this.setOnline(true);
    const run = this.app.sync.getState().syncNow();
    await flushPromises();
    while (this.connection.isBusy()) {
      await this.connection.deliverMessage();
    }
    await run;
  }

  listPlaylists() {
    return Object.values(this.app.shelf.getState().playlists);
  }

  /** Returns all that the user can see. */
  getVisibleState() {
    const { shelf, profile, runSettings, rides, swingMeasures, sync } =
      this.app;
    return {
      playlists: shelf.getState().playlists,
      profile: profile.getState().value,
      runSettings: runSettings.getState().value,
      rides: rides.getState().items,
      swingMeasures: swingMeasures.getState().items,
      pendingCount: sync.getState().pendingCount,
    };
  }

  launchApp(isOnline: boolean) {
    const { clockOffsetMs, applyVariant, keyValueStore, tokenStore } =
      this.options;
    const client = new HttpApiClient(
      new HttpTransport(this.testServer.url, tokenStore),
    );
    const networkMonitor = new FakeNetworkMonitor();
    networkMonitor.setOnline(isOnline);
    const services = {
      api: {
        ...client,
        sync: this.connection.wrapApi(
          applyVariant?.(client.sync) ?? client.sync,
        ),
      },
      authBrowser: { runFlow: async () => null },
      foregroundMonitor: new ListenerSet<boolean>(),
      keyValueStore,
      networkMonitor,
    };
    const clock = new ManualClock(clockOffsetMs);
    const session = createSessionStore(services);
    return {
      ...createSyncedStores(services, session, clock),
      client,
      syncApi: services.api.sync,
      clock,
      networkMonitor,
      session,
    };
  }
}
