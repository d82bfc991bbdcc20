import { sql } from 'kysely';
import { z } from 'zod';
import type { Server, ServerContext } from '../ServerContext';

export function registerHealthRoute(
  server: Server,
  { database }: ServerContext,
): void {
  server.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database responds',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
      config: { rateLimit: false },
    },
    async () => {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' as const };
    },
  );
}
