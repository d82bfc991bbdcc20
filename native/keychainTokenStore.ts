import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { StoredTokens, TokenStore } from '../services/TokenStore';

const service = 'app.instep.session';

export function createKeychainTokenStore(): TokenStore {
  // Every request loads the tokens, and each keychain read decrypts them.
  let cachedTokens: StoredTokens | null = null;
  return {
    async loadTokens() {
      if (!cachedTokens) {
        const credentials = await getGenericPassword({ service });
        cachedTokens ??= credentials ? JSON.parse(credentials.password) : null;
      }
      return cachedTokens;
    },
    async saveTokens(tokens) {
      await setGenericPassword(tokens.userId, JSON.stringify(tokens), {
        service,
        // Listen mode downloads songs while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      cachedTokens = tokens;
    },
    async clearTokens() {
      await resetGenericPassword({ service });
      cachedTokens = null;
    },
  };
}
