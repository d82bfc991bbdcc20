import type { Generated } from 'kysely';
import type { ClientKind } from '../../model/browserFlow';
import type { StreamingService } from '../../model/streamingService';
import type { Units } from '../../model/user';

export interface AuthTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: Generated<string>;
    units: Generated<Units>;
    heightCm: number | null;
    defaultExport: StreamingService | null;
    createdAt: Generated<Date>;
  };
  signInCodes: {
    emailHash: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: Date;
  };
  sessions: { id: Generated<string>; userId: string };
  refreshTokens: {
    tokenHash: string;
    /** Null once the account is deleted. */
    sessionId: string | null;
    /** The number of rotations since sign-in. */
    generation: number;
    expiresAt: Date;
  };
  signUpPeriods: {
    epoch: string;
    firstSignUpAt: Generated<Date>;
    lastSignUpAt: Generated<Date>;
  };
  identities: {
    issuer: string;
    subject: string;
    userId: string;
    encryptedRevocationToken: string | null;
  };
  browserFlows: {
    /** The hash of the state before the provider's callback, and of the one-time code after it. */
    keyHash: string;
    client: ClientKind;
    verifierHash: string;
    encryptedPayload: string;
    expiresAt: Date;
  };
}
