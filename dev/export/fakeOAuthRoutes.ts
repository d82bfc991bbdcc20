import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Server } from '../../server/ServerContext';
import { sendPage } from './fakePages';
import {
  createFakeId,
  FakeError,
  issueToken,
  type FakeService,
} from './FakeService';

export const FAKE_CLIENT = {
  clientId: 'instep',
  clientSecret: 'fakeclientsecret',
};

const INVALID_GRANT_ERROR = new FakeError(400, { error: 'invalid_grant' });

const formSchema = z.record(z.string(), z.string());
const authorizationSchema = z.object({
  client_id: z.literal(FAKE_CLIENT.clientId),
  response_type: z.literal('code'),
  redirect_uri: z.string(),
  state: z.string(),
  scope: z.string(),
  code_challenge: z.string().optional(),
  code_challenge_method: z.literal('S256').optional(),
  access_type: z.string().optional(),
});
type Authorization = z.infer<typeof authorizationSchema>;

interface FakeOAuthOptions {
  redirectUri: string;
  requiredScopes: string[];
  clientAuthentication: 'basic' | 'post';
  /** Google issues a refresh token only for `access_type=offline`. */
  requiresOfflineAccess: boolean;
}

export function registerFakeOAuthRoutes(
  scope: Server,
  service: FakeService,
  options: FakeOAuthOptions,
): void {
  const authorizationsByCode = new Map<string, Authorization>();

  function redeemCode(form: Record<string, string>): object {
    const authorization = authorizationsByCode.get(form.code);
    authorizationsByCode.delete(form.code);
    const challenge =
      form.code_verifier &&
      createHash('sha256').update(form.code_verifier).digest('base64url');
    if (
      !authorization ||
      form.redirect_uri !== options.redirectUri ||
      challenge !== authorization.code_challenge
    ) {
      throw INVALID_GRANT_ERROR;
    }
    const isOffline =
      !options.requiresOfflineAccess || authorization.access_type === 'offline';
    return {
      scope: authorization.scope,
      refresh_token: isOffline ? issueToken(service.refreshTokens) : undefined,
    };
  }

  function redeemRefreshToken(refreshToken: string): object {
    if (!service.refreshTokens.has(refreshToken)) {
      throw INVALID_GRANT_ERROR;
    }
    if (!service.rotatesRefreshTokens) {
      return {};
    }
    service.refreshTokens.delete(refreshToken);
    return { refresh_token: issueToken(service.refreshTokens) };
  }

  scope.get('/authorize', async (request, reply) => {
    const authorization = authorizationSchema.parse(request.query);
    if (authorization.redirect_uri !== options.redirectUri) {
      throw new FakeError(400, `redirect_uri must be ${options.redirectUri}`);
    }
    if (
      !options.requiredScopes.every(name =>
        authorization.scope.split(' ').includes(name),
      )
    ) {
      throw new FakeError(400, `scope must include ${options.requiredScopes}`);
    }
    const code = createFakeId();
    authorizationsByCode.set(code, authorization);
    const createHref = (parameters: Record<string, string>): string =>
      escapeHtml(
        `${options.redirectUri}?${new URLSearchParams({ ...parameters, state: authorization.state })}`,
      );
    return sendPage(
      reply,
      'Let Instep create playlists?',
      `<p><a href="${createHref({ code })}">Allow</a></p>
       <p><a href="${createHref({ error: 'access_denied' })}">Deny</a></p>`,
    );
  });

  scope.post('/token', async request => {
    const form = formSchema.parse(request.body);
    const grantType = z
      .enum(['authorization_code', 'refresh_token'])
      .parse(form.grant_type);
    const clientCredentials =
      options.clientAuthentication === 'basic'
        ? atob(request.headers.authorization?.replace('Basic ', '') ?? '')
        : `${form.client_id}:${form.client_secret}`;
    if (
      clientCredentials !==
      `${FAKE_CLIENT.clientId}:${FAKE_CLIENT.clientSecret}`
    ) {
      throw new FakeError(400, { error: 'invalid_client' });
    }
    return {
      ...(grantType === 'authorization_code'
        ? redeemCode(form)
        : redeemRefreshToken(form.refresh_token)),
      access_token: issueToken(service.accessTokens),
      token_type: 'Bearer',
      expires_in: 3600,
    };
  });
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
