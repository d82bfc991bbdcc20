import type { StoredTokens, TokenStore } from '../../services/TokenStore';

export class MemoryTokenStore implements TokenStore {
  tokens: StoredTokens | null = null;

  async loadTokens() {
    return this.tokens;
  }

  async saveTokens(tokens: StoredTokens) {
    this.tokens = tokens;
  }

  async clearTokens() {
    this.tokens = null;
  }
}
