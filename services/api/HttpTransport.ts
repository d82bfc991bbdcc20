import axios, {
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type { z } from 'zod';
import { tokensSchema, type Tokens } from '../../model/auth';
import {
  ApiError,
  createCancellationError,
  createNetworkError,
  errorResponseSchema,
  hasErrorCode,
  UNEXPECTED_ERROR_MESSAGE,
} from '../../model/errors';
import { parseKnownValues } from '../../model/knownValues';
import type { TokenStore } from '../TokenStore';
import { resolveUrl } from './resolveUrl';
import { TokenManager } from './TokenManager';

const REQUEST_TIMEOUT_MS = 10_000;

/** `url` is a path on the server. A URL on another host is requested without the access token. */
export type HttpRequest = AxiosRequestConfig & { url: string };

/** The app's one axios instance. It adds the access token, and rejects with ApiError. */
export class HttpTransport {
  readonly serverUrl: string;
  readonly tokenManager: TokenManager;
  private readonly client: AxiosInstance = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
  });

  constructor(serverUrl: string, tokenStore: TokenStore) {
    this.serverUrl = serverUrl;
    this.tokenManager = new TokenManager(tokenStore, refreshToken =>
      this.requestRefresh(refreshToken),
    );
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
    const userId = this.tokenManager.getUserId();
    const tokens = await this.tokenManager.loadTokens(userId);
    try {
      return await this.sendWithToken(request, tokens?.accessToken);
    } catch (error) {
      if (userId === null || !hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
    await this.tokenManager.refreshTokens(userId, tokens);
    const refreshedTokens = await this.tokenManager.loadTokens(userId);
    return this.sendWithToken(request, refreshedTokens?.accessToken);
  }

  private async requestRefresh(refreshToken: string): Promise<Tokens> {
    const body = await this.sendWithToken({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    return tokensSchema.parse(body);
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
    return createCancellationError();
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
