import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { PendingIdentity, VerifyRequest } from '../model/auth';
import { userSchema, type User } from '../model/user';
import type { AppServices } from '../services/AppServices';
import { removeKeysWithPrefix } from '../services/KeyValueStore';
import { getAccountKeyPrefix, StoredValue } from './StoredValue';

const storedSessionSchema = z.object({
  /** The user as of sign-in. */
  user: userSchema.nullable(),
  /** An expired session keeps its user, so that local data and pending edits stay available. */
  isExpired: z.boolean(),
});
type StoredSession = z.infer<typeof storedSessionSchema>;

const STORAGE_KEY = 'session';
const SIGNED_OUT: StoredSession = { user: null, isExpired: false };

export interface SessionState extends StoredSession {
  requestCode(email: string): Promise<void>;
  signInWithCode(request: VerifyRequest): Promise<void>;
  /** Resolves to a PendingIdentity when the user must also enter an emailed code, and otherwise to null. */
  signInWithProvider(
    providerId: string,
    signal: AbortSignal,
  ): Promise<PendingIdentity | null>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function selectIsSignedIn({ user, isExpired }: SessionState): boolean {
  return user !== null && !isExpired;
}

/** Calls `listener` when the user signs out, is deleted or is replaced by another user. */
export function subscribeToAccountExit(
  session: SessionStore,
  listener: () => void,
): void {
  session.subscribe(({ user }, { user: previousUser }) => {
    if (previousUser && previousUser.id !== user?.id) {
      listener();
    }
  });
}

export function createSessionStore({
  api,
  authBrowser,
  keyValueStore,
}: Pick<AppServices, 'api' | 'authBrowser' | 'keyValueStore'>): SessionStore {
  const storedSession = new StoredValue(
    keyValueStore,
    STORAGE_KEY,
    storedSessionSchema,
  );
  const store = createStore<SessionState>(() => ({
    ...SIGNED_OUT,

    requestCode: email => api.auth.requestCode(email),

    async signInWithCode(request) {
      saveUser(await api.auth.verifyCode(request));
    },

    async signInWithProvider(providerId, signal) {
      const redemption = await authBrowser.runFlow(
        client => api.auth.startProviderSignIn(providerId, client),
        signal,
      );
      if (!redemption) {
        return null;
      }
      const result = await api.auth.redeemProviderSignIn(
        providerId,
        redemption,
      );
      if ('identityToken' in result) {
        return result;
      }
      saveUser(result);
      return null;
    },

    async signOut() {
      saveSession(SIGNED_OUT);
      await api.auth.signOut();
    },

    async deleteAccount() {
      await api.auth.deleteAccount();
      eraseAccountData();
    },
  }));

  function loadSession(): void {
    const session = storedSession.readValue() ?? SIGNED_OUT;
    if (session.user && !session.isExpired) {
      api.auth.resumeSession(session.user.id);
    }
    store.setState(session);
  }

  function saveSession(session: StoredSession): void {
    store.setState(session);
    storedSession.writeValue(session);
  }

  function saveUser(user: User): void {
    saveSession({ user, isExpired: false });
  }

  function eraseAccountData(): void {
    const { user } = store.getState();
    // Signing out first stops the stores that write under the account's prefix.
    saveSession(SIGNED_OUT);
    if (user) {
      removeKeysWithPrefix(keyValueStore, getAccountKeyPrefix(user.id));
    }
  }

  api.auth.subscribeToSessionEnd(reason => {
    if (reason === 'account_deleted') {
      eraseAccountData();
      return;
    }
    const { user } = store.getState();
    if (storedSession.readValue()?.user?.id === user?.id) {
      saveSession({ user, isExpired: true });
    } else {
      // The tokens are gone because another browser tab signed out.
      loadSession();
    }
  });

  keyValueStore.subscribeToExternalChanges?.(key => {
    if (key === STORAGE_KEY) {
      loadSession();
    }
  });

  loadSession();
  return store;
}
