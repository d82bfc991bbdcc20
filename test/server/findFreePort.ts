import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** Prefers a port below the ephemeral range, so that no other socket is assigned it before the caller listens. */
export function findFreePort() {
  return getPort({ host: '127.0.0.1', port: randomInt(20_000, 32_768) });
}
