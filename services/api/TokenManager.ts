import type { Session, Tokens } from '../../model/auth';
import { ApiError } from '../../model/errors';
import { ListenerSet } from '../ListenerSet';
import type { StoredTokens, TokenStore } from '../TokenStore';

export type SessionEndReason = 'session_expired' | 'account_deleted';

/** Stores and rotates the tokens of the current user. */
export class TokenManager {
  readonly sessionEndListeners = new ListenerSet<SessionEndReason>();
  private userId: string | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly tokenStore: TokenStore,
    private readonly requestRefresh: (refreshToken: string) => Promise<Tokens>,
  ) {}

  getUserId(): string | null {
    return this.userId;
  }

  async startSession({
    user,
    accessToken,
    refreshToken,
  }: Session): Promise<void> {
    await this.tokenStore.saveTokens({
      userId: user.id,
      accessToken,
      refreshToken,
    });
    this.userId = user.id;
  }

  resumeSession(userId: string): void {
    this.userId = userId;
  }

  /** Clears the current session and returns its tokens. */
  async clearSession(): Promise<StoredTokens | null> {
    const { userId } = this;
    this.userId = null;
    const tokens = await this.loadTokens(userId);
    if (tokens) {
      await this.tokenStore.clearTokens();
    }
    return tokens;
  }

  /** The store can hold another user's tokens: browser tabs share it, and the keychain survives a reinstall. */
  async loadTokens(userId: string | null): Promise<StoredTokens | null> {
    const tokens = userId === null ? null : await this.tokenStore.loadTokens();
    return tokens?.userId === userId ? tokens : null;
  }

  /** Replaces `rejectedTokens`, or ends the session. Concurrent calls share one request. */
  refreshTokens(
    userId: string,
    rejectedTokens: StoredTokens | null,
  ): Promise<void> {
    this.pendingRefresh ??= this.replaceTokens(userId, rejectedTokens).finally(
      () => {
        this.pendingRefresh = null;
      },
    );
    return this.pendingRefresh;
  }

  private async replaceTokens(
    userId: string,
    rejectedTokens: StoredTokens | null,
  ): Promise<void> {
    const isUnchanged = async (): Promise<boolean> =>
      (await this.loadTokens(userId))?.refreshToken ===
        rejectedTokens?.refreshToken && this.userId === userId;

    if (!(await isUnchanged())) {
      return;
    }
    const result = rejectedTokens
      ? await this.rotateTokens(rejectedTokens)
      : 'session_expired';
    // The user may have signed out, or another tab refreshed, while the request was in flight.
    if (!(await isUnchanged())) {
      return;
    }
    if (typeof result === 'string') {
      await this.clearSession();
      this.sessionEndListeners.emit(result);
    } else {
      await this.tokenStore.saveTokens(result);
    }
  }

  private async rotateTokens({
    userId,
    refreshToken,
  }: StoredTokens): Promise<StoredTokens | SessionEndReason> {
    try {
      return { userId, ...(await this.requestRefresh(refreshToken)) };
    } catch (error) {
      if (
        error instanceof ApiError &&
        (error.code === 'session_expired' || error.code === 'account_deleted')
      ) {
        return error.code;
      }
      throw error;
    }
  }
}
