import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { PendingIdentity, VerifyRequest } from '../model/auth';
import { userSchema, type User } from '../model/user';
import type { AppServices } from '../services/AppServices';
import { removeKeysWithPrefix } from '../services/KeyValueStore';
import { removePendingCode } from './pendingCode';
import { getAccountKeyPrefix } from './scope/accountKeys';
import { recoverLostAccount } from './scope/recoverLostAccount';
import { removeScopedKeys } from './scope/removeScopedKeys';
import { recordOwner } from './scope/storedOwners';
import { StoredValue } from './StoredValue';

const storedSessionSchema = z.object({
  /** The user as of sign-in. */
  user: userSchema.nullable(),
  /** An expired session keeps its user, so that local data and pending edits stay available. */
  isExpired: z.boolean(),
});
type StoredSession = z.infer<typeof storedSessionSchema>;

const SIGNED_OUT: StoredSession = { user: null, isExpired: false };

export interface SessionState extends StoredSession {
  /** True from the account's deletion, on any device, until the user has been told. */
  hasDeletionNotice: boolean;
  requestCode(email: string): Promise<void>;
  signInWithCode(request: VerifyRequest): Promise<void>;
  /** Resolves to a PendingIdentity when the user must also enter an emailed code, and otherwise to null. */
  signInWithProvider(
    providerId: string,
    signal: AbortSignal,
  ): Promise<PendingIdentity | null>;
  signOut(): Promise<void>;
  /** Rejects unless `userId` is the current user, so that a confirmation never applies to another account. */
  deleteAccount(userId: string): Promise<void>;
  /** Removes a deleted account's data from the device, and signs that account out. */
  eraseAccountData(userId: string): void;
  dismissDeletionNotice(): void;
}

export type SessionStore = StoreApi<SessionState>;

export function selectIsSignedIn({ user, isExpired }: SessionState): boolean {
  return user !== null && !isExpired;
}

/**
 * Calls `listener` when the user signs out, is deleted or is replaced by another user. A scoped store
 * needs this only to release a resource, such as a request, a file or the audio output.
 */
export function subscribeToAccountExit(
  session: SessionStore,
  listener: () => void,
): void {
  session.subscribe((state, previousState) => {
    if (isAccountExit(previousState, state)) {
      listener();
    }
  });
}

export function isAccountExit(
  previous: StoredSession,
  next: StoredSession,
): boolean {
  return previous.user !== null && previous.user.id !== next.user?.id;
}

export function createSessionStore({
  api,
  authBrowser,
  keyValueStore,
}: Pick<AppServices, 'api' | 'authBrowser' | 'keyValueStore'>): SessionStore {
  const storedSession = new StoredValue(
    keyValueStore,
    'session',
    storedSessionSchema,
  );
  const store: SessionStore = createStore<SessionState>(() => ({
    ...SIGNED_OUT,
    hasDeletionNotice: false,

    requestCode: email => api.auth.requestCode(email),

    async signInWithCode(request) {
      await saveUser(await api.auth.verifyCode(request));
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
      await saveUser(result);
      return null;
    },

    async signOut() {
      // Started first, so that the next scope sends no request with this account's token.
      const tokenRemoval = api.auth.signOut();
      saveSession(SIGNED_OUT);
      await tokenRemoval;
    },

    async deleteAccount(userId) {
      const { user } = store.getState();
      if (user?.id !== userId) {
        throw new Error(`userId ${userId} is not the current user`);
      }
      try {
        await api.auth.deleteAccount();
      } catch (error) {
        // The deletion may have succeeded, with only its response lost.
        if (!(await api.auth.isAccountDeleted(user))) {
          throw error;
        }
      }
      eraseAccountData(userId);
    },

    eraseAccountData,

    dismissDeletionNotice: () => store.setState({ hasDeletionNotice: false }),
  }));

  function loadSession(): void {
    const session = storedSession.readValue() ?? SIGNED_OUT;
    if (session.user && !session.isExpired) {
      api.auth.resumeSession(session.user.id);
    }
    publishSession(session);
  }

  function saveSession(session: StoredSession): void {
    const { user } = store.getState();
    if (user && isAccountExit(store.getState(), session)) {
      removeScopedKeys(keyValueStore);
      publishSession(SIGNED_OUT);
      // The sign-out has removed the synced data, so only an account with other data gets an owner.
      recordOwner(keyValueStore, user);
    }
    publishSession(session);
    storedSession.writeValue(session);
  }

  /** Publishes a change of user as a sign-out and a sign-in, so that no scope has two users. */
  function publishSession(session: StoredSession): void {
    if (isAccountExit(store.getState(), session)) {
      store.setState(SIGNED_OUT);
    }
    store.setState(session);
  }

  async function saveUser(user: User): Promise<void> {
    const expiredUser = store.getState().user;
    if (expiredUser?.email === user.email) {
      recordOwner(keyValueStore, expiredUser);
    }
    await recoverLostAccount({ api, keyValueStore }, user);
    removePendingCode(keyValueStore);
    saveSession({ user, isExpired: false });
  }

  function eraseAccountData(userId: string): void {
    // Signing out first stops the stores that write under the account's prefix.
    if (userId === store.getState().user?.id) {
      saveSession(SIGNED_OUT);
      store.setState({ hasDeletionNotice: true });
    }
    removeKeysWithPrefix(keyValueStore, getAccountKeyPrefix(userId));
  }

  api.auth.subscribeToSessionEnd(reason => {
    const { user } = store.getState();
    if (!user) {
      return;
    }
    if (reason === 'account_deleted') {
      eraseAccountData(user.id);
    } else if (storedSession.readValue()?.user?.id === user.id) {
      saveSession({ user, isExpired: true });
    } else {
      // Another browser tab has signed out and removed the tokens.
      loadSession();
    }
  });

  storedSession.subscribeToExternalChanges(loadSession);
  loadSession();
  return store;
}
