import { createUuid } from '../../domain/createUuid';
import {
  codeRequestSchema,
  EXPIRED_CODE_MESSAGE,
  INVALID_CODE_MESSAGE,
  verifyRequestSchema,
} from '../../model/auth';
import { ApiError } from '../../model/errors';
import { parseRequest } from '../../model/parseRequest';
import { DEFAULT_PROFILE, type User } from '../../model/user';
import type { AuthApi } from '../../services/api/AuthApi';
import { FAKE_SIGN_IN_CODE } from '../devSettings';
import { createServerRequiredError, type FakeBackend } from './FakeBackend';

export function createFakeAuthApi(backend: FakeBackend): AuthApi {
  const emailsWithCode = new Set<string>();
  return {
    async requestCode(email) {
      backend.beginRequest();
      emailsWithCode.add(parseRequest(codeRequestSchema, { email }).email);
    },

    async verifyCode(request) {
      backend.beginRequest();
      const { email, code } = parseRequest(verifyRequestSchema, request);
      if (!emailsWithCode.has(email)) {
        throw new ApiError('invalid_code', EXPIRED_CODE_MESSAGE);
      }
      if (code !== FAKE_SIGN_IN_CODE) {
        throw new ApiError('invalid_code', INVALID_CODE_MESSAGE);
      }
      emailsWithCode.delete(email);
      const user = findUser(backend, email) ?? createUser(backend, email);
      backend.userId = user.id;
      return user;
    },

    listProviders: async () => [],
    startProviderSignIn: () => Promise.reject(createServerRequiredError()),
    redeemProviderSignIn: () => Promise.reject(createServerRequiredError()),

    resumeSession(userId) {
      backend.userId = userId;
    },

    subscribeToSessionEnd: backend.sessionEndListeners.subscribe,

    async signOut() {
      backend.userId = null;
    },

    async deleteAccount() {
      const userId = backend.beginAuthenticatedRequest();
      backend.deleteUser(userId);
      backend.writeUserValue(userId, 'isDeleted', true);
      backend.userId = null;
    },

    async isAccountDeleted({ id }) {
      backend.beginRequest();
      return backend.readUserValue<boolean>(id, 'isDeleted') ?? false;
    },
  };
}

function findUser(backend: FakeBackend, email: string): User | null {
  const users = backend
    .listUserIds()
    .map(userId => backend.readUserValue<User>(userId, 'user'));
  return users.find(user => user?.email === email) ?? null;
}

function createUser(backend: FakeBackend, email: string): User {
  const user = {
    ...DEFAULT_PROFILE,
    id: createUuid(),
    email,
    createdAt: new Date().toISOString(),
  };
  backend.writeUserValue(user.id, 'user', user);
  return user;
}
