import { randomInt } from 'node:crypto';
import {
  EXPIRED_CODE_MESSAGE,
  INVALID_CODE_MESSAGE,
  SIGN_IN_CODE_LENGTH,
} from '../../model/auth';
import { ApiError } from '../../model/errors';
import {
  enforceRateLimit,
  decrementRateLimitCount,
  type RateLimit,
} from '../http/rateLimits';
import type { ServerContext } from '../ServerContext';
import type { Secrets } from './secrets';
import { consumeAttempt, consumeCode, saveCode } from './signInCodeRepository';
import { createSignInMessage } from './signInMessage';

/** With five attempts per code, the daily limit allows 100 guesses of a million codes. */
const LIMITS_PER_ADDRESS: RateLimit[] = [
  { maxRequestCount: 5, windowS: 15 * 60 },
  { maxRequestCount: 20, windowS: 24 * 3600 },
];

/**
 * Emails a new code. It does not read `users`, so neither response nor timing reveals an account.
 * A failed delivery keeps the previous code valid and does not count against LIMITS_PER_ADDRESS.
 */
export async function sendSignInCode(
  context: ServerContext,
  email: string,
): Promise<void> {
  const { database, logger, mailer, secrets } = context;
  const rateLimitKey = `sign-in code ${email}`;
  for (const limit of LIMITS_PER_ADDRESS) {
    await enforceRateLimit(context, rateLimitKey, limit);
  }

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  try {
    await mailer.sendMail(createSignInMessage(email, code));
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its codes are logged.
    const { code: errorCode, responseCode } = error as {
      code?: string;
      responseCode?: number;
    };
    logger.error({ errorCode, responseCode }, 'sendMail failed');
    for (const limit of LIMITS_PER_ADDRESS) {
      await decrementRateLimitCount(context, rateLimitKey, limit);
    }
    throw new ApiError(
      'service_unavailable',
      "We couldn't send the email. Check the address, or try again in a few minutes.",
    );
  }
  await saveCode(
    database,
    secrets.hashValue(email),
    hashSignInCode(secrets, email, code),
  );
}

/** Consumes the code of `email`, or throws `invalid_code`. */
export async function verifySignInCode(
  { database, secrets }: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const emailHash = secrets.hashValue(email);
  if (!(await consumeAttempt(database, emailHash))) {
    throw new ApiError('invalid_code', EXPIRED_CODE_MESSAGE);
  }
  const codeHash = hashSignInCode(secrets, email, code);
  if (!(await consumeCode(database, emailHash, codeHash))) {
    throw new ApiError('invalid_code', INVALID_CODE_MESSAGE);
  }
}

function hashSignInCode(secrets: Secrets, email: string, code: string): string {
  return secrets.hashValue(`${email} ${code}`);
}
