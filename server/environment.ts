import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const privateKeySchema = z
  .string()
  .refine(isPrivateKey, 'must be the text of a .p8 file, with its line breaks');

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(url => new URL(url).pathname === '/', 'must not have a path')
    .transform(url => new URL(url).origin),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIRECTORY: z.string().min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  /** The addresses or CIDR ranges of the reverse proxies, separated by commas. */
  TRUST_PROXY: z
    .string()
    .transform(text => text.split(',').map(address => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().min(1).default(1),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

/** Parses `environment` with `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid environment:\n${lines.join('\n')}`);
  }
  return result.data;
}

/** Parses a group of variables that is either complete or absent. Returns null when it is absent. */
export function parseOptionalEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some(
    name => environment[name],
  );
  return isConfigured ? parseEnvironment(schema, environment) : null;
}

function isPrivateKey(text: string): boolean {
  try {
    createPrivateKey(text);
    return true;
  } catch {
    return false;
  }
}
