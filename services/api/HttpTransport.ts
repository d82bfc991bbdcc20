import axios, {
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type { z } from 'zod';
import { tokensSchema, type Session } from '../../model/auth';
import {
  ApiError,
  createNetworkError,
  errorResponseSchema,
  hasErrorCode,
  UNEXPECTED_ERROR_MESSAGE,
} from '../../model/errors';
import { parseKnownValues } from '../../model/knownValues';
import { ListenerSet } from '../ListenerSet';
import type { StoredTokens, TokenStore } from '../TokenStore';
import { resolveUrl } from './resolveUrl';

const REQUEST_TIMEOUT_MS = 10_000;

export type SessionEndReason = 'session_expired' | 'account_deleted';

/** `url` is a path on the server. A URL on another host is requested without the access token. */
export type HttpRequest = AxiosRequestConfig & { url: string };

/** The app's one axios instance. It adds and refreshes the access token, and rejects with ApiError. */
export class HttpTransport {
  readonly serverUrl: string;
  readonly sessionEndListeners = new ListenerSet<SessionEndReason>();
  private readonly client: AxiosInstance = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
  });
  private readonly tokenStore: TokenStore;
  private userId: string | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(serverUrl: string, tokenStore: TokenStore) {
    this.serverUrl = serverUrl;
    this.tokenStore = tokenStore;
  }

  /** Sends `request` and validates the response body with `schema`, allowing for a newer server. */
  async requestJson<Schema extends z.ZodType>(
    schema: Schema,
    request: HttpRequest,
  ): Promise<z.output<Schema>> {
    const result = parseKnownValues(schema, await this.sendRequest(request));
    if (!result.success) {
      throw result.error;
    }
    return result.data;
  }

  /** Sends `request` as the current user. After a 401, it refreshes the tokens and sends it once more. */
  async sendRequest<Body = void>(request: HttpRequest): Promise<Body> {
    // Read once, so that a request that starts for one account is never repeated for another.
    const { userId } = this;
    const tokens = await this.loadTokens(userId);
    try {
      return await this.sendWithToken(request, tokens?.accessToken);
    } catch (error) {
      if (userId === null || !hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
    this.pendingRefresh ??= this.refreshTokens(userId, tokens).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
    return this.sendWithToken(
      request,
      (await this.loadTokens(userId))?.accessToken,
    );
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

  /** Forgets the current session and returns its tokens. */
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
  private async loadTokens(
    userId: string | null,
  ): Promise<StoredTokens | null> {
    const tokens = userId === null ? null : await this.tokenStore.loadTokens();
    return tokens?.userId === userId ? tokens : null;
  }

  private async refreshTokens(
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
      const body = await this.sendWithToken({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      return { userId, ...tokensSchema.parse(body) };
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

  private async sendWithToken<Body>(
    request: HttpRequest,
    accessToken?: string,
  ): Promise<Body> {
    const url = resolveUrl(this.serverUrl, request.url);
    const isOwnServer = url.startsWith(`${this.serverUrl}/`);
    try {
      const response = await this.client.request<Body>({
        ...request,
        url,
        headers: {
          ...request.headers,
          Authorization:
            isOwnServer && accessToken ? `Bearer ${accessToken}` : undefined,
        },
      });
      return response.data;
    } catch (error) {
      throw convertToApiError(error);
    }
  }
}

function convertToApiError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('cancelled', 'Cancelled');
  }
  if (!isAxiosError(error)) {
    return error;
  }
  const { response } = error;
  const body = errorResponseSchema.safeParse(response?.data).data;
  if (body) {
    return new ApiError(
      body.code,
      body.message,
      Number(response?.headers['retry-after']) || undefined,
    );
  }
  // A 5xx status without the server's error body comes from a proxy that cannot reach it.
  if (!response || response.status >= 500) {
    return createNetworkError();
  }
  // The body of a binary response is not parsed, so only its status is known.
  return new ApiError(
    response.status === 401 ? 'unauthorized' : 'internal_error',
    UNEXPECTED_ERROR_MESSAGE,
  );
}
