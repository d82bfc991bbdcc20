import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../../model/errors';
import type { Server, ServerContext } from '../ServerContext';

export function registerHealthRoute(
  server: Server,
  { database }: ServerContext,
): void {
  server.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
      config: { rateLimit: false },
    },
    async () => {
      try {
        await sql`SELECT 1`.execute(database);
      } catch {
        throw new ApiError(
          'service_unavailable',
          'The database is not answering.',
        );
      }
      return { status: 'ok' as const };
    },
  );
}
