import { SIGN_IN_REQUIRED_MESSAGE } from '../../model/auth';
import { ApiError, createNetworkError } from '../../model/errors';
import type { SessionEndReason } from '../../services/api/TokenManager';
import {
  removeKeysWithPrefix,
  type KeyValueStore,
} from '../../services/KeyValueStore';
import { ListenerSet } from '../../services/ListenerSet';
import type { NetworkMonitor } from '../../services/NetworkMonitor';

export interface FakeBackendOptions {
  /** Where the dev process serves media and the web client. */
  serverUrl: string;
  /** The fake's database. Clients that share it behave as devices of one server. */
  serverStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
}

/** The connection, session and storage that the fake APIs share. */
export class FakeBackend {
  readonly sessionEndListeners = new ListenerSet<SessionEndReason>();
  userId: string | null = null;

  constructor(readonly options: FakeBackendOptions) {}

  /** Starts every fake request. Throws while offline, and returns the signed-in user's id. */
  beginRequest(): string | null {
    if (!this.options.networkMonitor.isOnline()) {
      throw createNetworkError();
    }
    if (this.userId !== null && !this.readUserValue(this.userId, 'user')) {
      this.userId = null;
      this.sessionEndListeners.emit('account_deleted');
    }
    return this.userId;
  }

  beginAuthenticatedRequest(): string {
    const userId = this.beginRequest();
    if (userId === null) {
      throw new ApiError('unauthorized', SIGN_IN_REQUIRED_MESSAGE);
    }
    return userId;
  }

  /** Reads a value that is deleted with the account. The value named "user" is the User. */
  readUserValue<Value>(userId: string, name: string): Value | null {
    return JSON.parse(
      this.options.serverStore.getString(`${userId}/${name}`) ?? 'null',
    );
  }

  writeUserValue(userId: string, name: string, value: unknown): void {
    this.options.serverStore.setString(
      `${userId}/${name}`,
      JSON.stringify(value),
    );
  }

  listUserIds(): string[] {
    return [
      ...new Set(
        this.options.serverStore.getAllKeys().map(key => key.split('/')[0]),
      ),
    ];
  }

  deleteUser(userId: string): void {
    removeKeysWithPrefix(this.options.serverStore, `${userId}/`);
  }
}

/** The error of a feature that only the real server has. */
export function createServerRequiredError(): ApiError {
  return new ApiError(
    'service_unavailable',
    'This needs the real server. Set DATABASE_URL and restart npm run dev.',
  );
}
