import type { TokenStore } from '../services/TokenStore';

const STORAGE_KEY = 'instep-tokens';

/** Reads localStorage on each call, because another tab can rotate the tokens. */
export const tokenStore: TokenStore = {
  loadTokens: async () =>
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  saveTokens: async tokens =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
