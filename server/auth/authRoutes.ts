import {
  accountReferenceSchema,
  accountStatusSchema,
  codeRequestSchema,
  refreshRequestSchema,
  sessionSchema,
  tokensSchema,
  verifyRequestSchema,
} from '../../model/auth';
import { BEARER_SECURITY } from '../http/openApi';
import type { Server, ServerContext } from '../ServerContext';
import { deleteAccount, signInWithCode } from './accountService';
import { requireUserId } from './authentication';
import { endSession, refreshSession } from './sessionService';
import { sendSignInCode } from './signInCodeService';
import { isAccountDeleted } from './signUpPeriodRepository';

export function registerAuthRoutes(
  server: Server,
  context: ServerContext,
): void {
  server.post(
    '/auth/code',
    {
      schema: { summary: 'Email a sign-in code', body: codeRequestSchema },
      config: { rateLimit: { max: 30, timeWindow: '15 minutes' } },
    },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Sign in with an emailed code',
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
      config: { rateLimit: { max: 100, timeWindow: '15 minutes' } },
    },
    request => signInWithCode(context, request.body),
  );

  server.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Rotate a refresh token',
        body: refreshRequestSchema,
        response: { 200: tokensSchema },
      },
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    },
    request => refreshSession(context, request.body.refreshToken),
  );

  server.post(
    '/auth/sign-out',
    {
      schema: {
        summary: 'End the session of a refresh token',
        body: refreshRequestSchema,
      },
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    },
    async (request, reply) => {
      await endSession(context, request.body.refreshToken);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/account-status',
    {
      schema: {
        summary: 'Report whether an account was deleted',
        body: accountReferenceSchema,
        response: { 200: accountStatusSchema },
      },
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
    },
    async ({ body }) => ({
      isDeleted: await isAccountDeleted(context.database, body),
    }),
  );

  server.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account, with all its data and files',
        security: BEARER_SECURITY,
      },
      config: { rateLimit: { max: 30, timeWindow: '1 minute' } },
    },
    async (request, reply) => {
      await deleteAccount(context, await requireUserId(context, request));
      return reply.status(204).send();
    },
  );
}
