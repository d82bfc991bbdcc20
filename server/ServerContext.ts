import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IdentityProvider } from './auth/IdentityProvider';
import type { Mailer } from './auth/Mailer';
import type { Secrets } from './auth/secrets';
import type { Database } from './database/Database';
import type { ExportProvider } from './export/providers/ExportProvider';
import type { MediaStore } from './media/MediaStore';
import type { AppLinksConfig } from './share/AppLinksConfig';

/** A Fastify instance whose routes take their types from zod schemas. */
export type Server = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface ServerConfig {
  /** The origin that users reach, without a trailing slash. */
  publicUrl: string;
  /** For the export queue, which has its own connections. */
  databaseUrl: string;
  tokenSecret: string;
  /** The addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustProxy?: string[];
  rateLimitMultiplier: number;
  logLevel: string;
  /** The built web client. Without it, the server serves only the API. */
  webDirectory?: string;
  appLinks?: AppLinksConfig;
}

/** What an entry point injects. */
export interface ServerOptions {
  config: ServerConfig;
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  identityProviders: IdentityProvider[];
  exportProviders: ExportProvider[];
  /** Receives each log line. The default is standard output. */
  logStream?: { write(line: string): void };
}

/** What routes and services receive. */
export interface ServerContext extends ServerOptions {
  secrets: Secrets;
  logger: FastifyBaseLogger;
}
