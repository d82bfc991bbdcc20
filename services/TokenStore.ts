import type { Tokens } from '../model/auth';

export interface StoredTokens extends Tokens {
  userId: string;
}

export interface TokenStore {
  loadTokens(): Promise<StoredTokens | null>;
  saveTokens(tokens: StoredTokens): Promise<void>;
  clearTokens(): Promise<void>;
}
