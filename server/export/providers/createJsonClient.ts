import type { z } from 'zod';
import { ProviderError, type ProviderErrorKind } from './ProviderError';

export const PROVIDER_TIMEOUT_S = 10;

const KINDS_BY_STATUS: Record<number, ProviderErrorKind | undefined> = {
  401: 'token_rejected',
  403: 'refused',
  404: 'not_found',
  429: 'rate_limited',
};

interface JsonClientOptions {
  apiUrl: string;
  getHeaders(): Promise<Record<string, string>>;
  /** Returns undefined where the status has its usual meaning. `body` is null unless it is JSON. */
  classifyError(status: number, body: unknown): ProviderErrorKind | undefined;
}

/** Sends a request and validates the response. `method` defaults to GET, or to POST with a `body`. */
export type JsonClient = <Schema extends z.ZodType>(
  schema: Schema,
  path: string,
  request?: {
    method?: 'DELETE';
    query?: Record<string, string | number>;
    body?: object;
  },
) => Promise<z.output<Schema>>;

export function createJsonClient({
  apiUrl,
  getHeaders,
  classifyError,
}: JsonClientOptions): JsonClient {
  return async (schema, path, request = {}) => {
    const { query = {}, body } = request;
    const url = new URL(apiUrl + path);
    for (const [name, value] of Object.entries(query)) {
      url.searchParams.set(name, String(value));
    }
    const method = request.method ?? (body ? 'POST' : 'GET');
    const response = await fetch(url, {
      method,
      headers: {
        ...(await getHeaders()),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_S * 1000),
    });
    const responseBody = await response.json().catch(() => null);
    if (!response.ok) {
      const { status, headers } = response;
      throw new ProviderError(
        classifyError(status, responseBody) ??
          KINDS_BY_STATUS[status] ??
          'unavailable',
        `${method} request to ${url.host} returned status ${status}`,
        Number(headers.get('retry-after')) || null,
      );
    }
    return schema.parse(responseBody);
  };
}
