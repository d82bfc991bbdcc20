import { randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Server } from '../../server/ServerContext';
import type { FakeCatalog } from './FakeCatalog';

export type Operation =
  'search' | 'lookup' | 'create' | 'list' | 'add' | 'count' | 'delete';

/** A route handler throws this to send an error response. */
export class FakeError extends Error {
  constructor(
    readonly status: number,
    readonly body: object | string = '',
    readonly headers: Record<string, string> = {},
  ) {
    super(`fake response with status ${status}`);
  }
}

export interface FakePlaylist {
  id: string;
  title: string;
  description: string;
  isPublic: boolean;
  songIds: string[];
}

export interface RecordedRequest {
  operation: Operation;
  query: Record<string, string>;
  body: unknown;
}

/** Replaces the handling of one request. `handleRequest` applies it and returns the normal response. */
export type Interceptor = (handleRequest: () => unknown) => unknown;

interface Endpoint {
  operation: Operation;
  method: 'GET' | 'POST' | 'DELETE';
  route: string;
  successStatus?: number;
}

/** The state of one fake streaming service, which has a single user. */
export class FakeService {
  readonly playlists: FakePlaylist[] = [];
  readonly requests: RecordedRequest[] = [];
  /** Clear this to expire the access tokens. */
  readonly accessTokens = new Set<string>();
  /** Clear this too to withdraw the grant. */
  readonly refreshTokens = new Set<string>();
  rotatesRefreshTokens = false;
  private readonly interceptors = new Map<string, Interceptor>();

  constructor(readonly catalog: FakeCatalog) {}

  /** `requestNumber` counts the requests for `operation` from 1. */
  interceptRequest(
    operation: Operation,
    requestNumber: number,
    interceptor: Interceptor,
  ): void {
    this.interceptors.set(`${operation} ${requestNumber}`, interceptor);
  }

  rejectRequest(
    operation: Operation,
    requestNumber: number,
    error: FakeError,
  ): void {
    this.interceptRequest(operation, requestNumber, () =>
      Promise.reject(error),
    );
  }

  /** Applies a write and then returns status 500. */
  loseResponse(operation: Operation, requestNumber: number): void {
    this.interceptRequest(operation, requestNumber, async handleRequest => {
      await handleRequest();
      throw new FakeError(500);
    });
  }

  listRequests(operation: Operation): RecordedRequest[] {
    return this.requests.filter(request => request.operation === operation);
  }

  resetState(): void {
    this.playlists.length = 0;
    this.requests.length = 0;
    this.accessTokens.clear();
    this.refreshTokens.clear();
    this.interceptors.clear();
    this.rotatesRefreshTokens = false;
  }

  createPlaylist(details: Omit<FakePlaylist, 'id' | 'songIds'>): FakePlaylist {
    const playlist = { ...details, id: createFakeId(), songIds: [] };
    this.playlists.push(playlist);
    return playlist;
  }

  requirePlaylist(playlistId: string, error: FakeError): FakePlaylist {
    const playlist = this.playlists.find(({ id }) => id === playlistId);
    if (!playlist) {
      throw error;
    }
    return playlist;
  }

  deletePlaylist(playlistId: string, error: FakeError): void {
    const playlist = this.requirePlaylist(playlistId, error);
    this.playlists.splice(this.playlists.indexOf(playlist), 1);
  }

  /** Adds an API route whose requests are recorded and can be intercepted. */
  addEndpoint(
    scope: Server,
    { operation, method, route, successStatus = 200 }: Endpoint,
    handler: (
      request: FastifyRequest<{ Params: Record<string, string> }>,
    ) => unknown,
  ): void {
    scope.route<{
      Params: Record<string, string>;
      Querystring: Record<string, string>;
    }>({
      method,
      url: route,
      handler: async (request, reply) => {
        const { query, body } = request;
        this.requests.push({ operation, query, body });
        const interceptor = this.interceptors.get(
          `${operation} ${this.listRequests(operation).length}`,
        );
        const handleRequest = (): unknown => handler(request);
        const response = await (interceptor
          ? interceptor(handleRequest)
          : handleRequest());
        return reply.status(successStatus).send(response);
      },
    });
  }
}

export function createFakeId(): string {
  return randomBytes(11).toString('hex');
}

export function issueToken(tokens: Set<string>): string {
  const token = createFakeId();
  tokens.add(token);
  return token;
}
