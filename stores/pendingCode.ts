/** The code step of Sign-in is stored, because the system can end the app while the user reads the email. */
import { z } from 'zod';
import { SIGN_IN_CODE_LIFETIME_MIN, verifyRequestSchema } from '../model/auth';
import type { KeyValueStore } from '../services/KeyValueStore';
import { StoredValue } from './StoredValue';

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MIN * 60_000;

const pendingCodeSchema = z.object({
  recipient: verifyRequestSchema.omit({ code: true }),
  sentAtMs: z.number(),
  /** The navigation stack below the Sign-in screen. */
  previousRoutes: z.array(z.looseObject({ name: z.string() })),
});
export type PendingCode = z.infer<typeof pendingCodeSchema>;
export type CodeRecipient = PendingCode['recipient'];

/** Returns null once the code has expired. */
export function readPendingCode(
  keyValueStore: KeyValueStore,
): PendingCode | null {
  const pendingCode = getStoredCode(keyValueStore).readValue();
  return pendingCode && Date.now() < pendingCode.sentAtMs + CODE_LIFETIME_MS
    ? pendingCode
    : null;
}

export function writePendingCode(
  keyValueStore: KeyValueStore,
  pendingCode: PendingCode,
): void {
  getStoredCode(keyValueStore).writeValueIfPossible(pendingCode);
}

export function removePendingCode(keyValueStore: KeyValueStore): void {
  getStoredCode(keyValueStore).removeValue();
}

function getStoredCode(keyValueStore: KeyValueStore): StoredValue<PendingCode> {
  return new StoredValue(keyValueStore, 'pendingCode', pendingCodeSchema);
}
