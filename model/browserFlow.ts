/**
 * A browser flow sends the user to another site and returns the result to the client that started it:
 * start (authorizationUrl, verifier), redirect (one-time code), redeem (code and verifier).
 */
import { z } from 'zod';

export const APP_SCHEME = 'app.instep';
export const APP_REDIRECT_URL = `${APP_SCHEME}://authorized`;
export const WEB_REDIRECT_PATH = '/authorized.html';

export const clientKindSchema = z.enum(['app', 'web']);
export type ClientKind = z.infer<typeof clientKindSchema>;

export const flowStartRequestSchema = z.object({ client: clientKindSchema });

export const flowStartSchema = z.object({
  authorizationUrl: z.string(),
  /** Stays in the client's memory and never passes through the browser. */
  verifier: z.string(),
});
export type FlowStart = z.infer<typeof flowStartSchema>;

export const flowRedemptionSchema = z.object({
  code: z.string().min(1).max(200),
  verifier: z.string().min(1).max(200),
});
export type FlowRedemption = z.infer<typeof flowRedemptionSchema>;
