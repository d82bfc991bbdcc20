import { z } from 'zod';
import { userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;

export const INVALID_CODE_MESSAGE =
  "That code isn't right. Check it and try again.";
export const EXPIRED_CODE_MESSAGE =
  'That code no longer works. Ask for a new one.';
export const SIGN_IN_REQUIRED_MESSAGE = 'Sign in to continue.';
export const SESSION_EXPIRED_MESSAGE =
  'Your sign-in has expired. Sign in again.';
export const ACCOUNT_DELETED_MESSAGE = 'This account was deleted.';

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.email, EMAIL_MESSAGE);

const opaqueTokenSchema = z.string().min(1).max(200);

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().regex(/^\d{6}$/, 'Enter the six digits from the email.'),
  /** Links the third-party identity that is waiting for this email to be verified. */
  identityToken: z.string().max(4000).optional(),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: opaqueTokenSchema,
});

export const accountReferenceSchema = userSchema.pick({
  id: true,
  createdAt: true,
});
export type AccountReference = z.infer<typeof accountReferenceSchema>;

export const accountStatusSchema = z.object({ isDeleted: z.boolean() });

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = tokensSchema.extend({ user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const identityProviderSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
});
export type IdentityProviderSummary = z.infer<
  typeof identityProviderSummarySchema
>;

export const identityProvidersResponseSchema = z.object({
  providers: z.array(identityProviderSummarySchema),
});

/** A third-party identity whose email must be verified with an emailed code. */
export const pendingIdentitySchema = z.object({
  email: z.string(),
  identityToken: z.string(),
});
export type PendingIdentity = z.infer<typeof pendingIdentitySchema>;

export const identityResultSchema = z.union([
  sessionSchema,
  pendingIdentitySchema,
]);
export type IdentityResult = z.infer<typeof identityResultSchema>;
