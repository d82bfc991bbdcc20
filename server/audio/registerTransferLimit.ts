import type { Server } from '../ServerContext';
import { createBusyError } from './AudioWorkerPool';

/** The capacity of the largest worker pool. */
export const MAX_TRANSFERS_PER_CLIENT = 32;

/** Bounds the temporary files of one client address, because a file in transit is not yet in the job queue. */
export function registerTransferLimit(server: Server): void {
  const transferCountByAddress = new Map<string, number>();

  function addToTransferCount(address: string, increment: number): number {
    const count = (transferCountByAddress.get(address) ?? 0) + increment;
    if (count === 0) {
      transferCountByAddress.delete(address);
    } else {
      transferCountByAddress.set(address, count);
    }
    return count;
  }

  server.addHook('onRequest', async ({ ip, method }, reply) => {
    if (method !== 'POST') {
      return;
    }
    reply.raw.once('close', () => addToTransferCount(ip, -1));
    if (addToTransferCount(ip, 1) > MAX_TRANSFERS_PER_CLIENT) {
      throw createBusyError();
    }
  });
}
