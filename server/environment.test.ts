import { generateKeyPairSync } from 'node:crypto';
import {
  parseEnvironment,
  privateKeySchema,
  serverEnvironmentSchema,
} from './environment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://instep@localhost/instep',
  PUBLIC_URL: 'https://instep.test/',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.instep.test',
  MAIL_FROM: 'Instep <mail@instep.test>',
  MEDIA_DIRECTORY: 'media',
};

function parseVariables(overrides = {}) {
  return parseEnvironment(serverEnvironmentSchema, {
    ...REQUIRED_VARIABLES,
    ...overrides,
  });
}

describe('the server environment', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    const { HOST, TRUST_PROXY } = parseVariables();

    expect([HOST, TRUST_PROXY]).toEqual(['127.0.0.1', undefined]);
  });

  it('names every missing variable in one error', () => {
    const lines = Object.keys(REQUIRED_VARIABLES).map(
      name => `  ${name}: is required`,
    );

    expect(() => parseEnvironment(serverEnvironmentSchema, {})).toThrow(
      lines.join('\n'),
    );
  });

  it('treats an empty variable as unset', () => {
    expect(parseVariables({ PORT: '' }).PORT).toBe(3000);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseVariables().PUBLIC_URL).toBe('https://instep.test');
  });

  it('splits TRUST_PROXY at commas', () => {
    expect(
      parseVariables({ TRUST_PROXY: '127.0.0.0/8, ::1' }).TRUST_PROXY,
    ).toEqual(['127.0.0.0/8', '::1']);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/instep'],
    ['PUBLIC_URL', 'instep.test'],
    ['PUBLIC_URL', 'https://instep.test/app'],
    ['TOKEN_SECRET', 'x'.repeat(31)],
    ['SMTP_URL', 'https://mail.instep.test'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['RATE_LIMIT_MULTIPLIER', '0'],
    ['LOG_LEVEL', 'verbose'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseVariables({ [name]: value })).toThrow(name);
  });

  it('does not quote an invalid value, which may be a secret', () => {
    expect(() => parseVariables({ SMTP_URL: 'user:password@host' })).toThrow(
      /^Invalid environment:\n {2}SMTP_URL: Invalid URL$/,
    );
  });
});

describe('privateKeySchema', () => {
  it('rejects a key whose line breaks are escaped', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const text = privateKey.export({ type: 'pkcs8', format: 'pem' });

    expect(() => privateKeySchema.parse(text.replaceAll('\n', '\\n'))).toThrow(
      'with its line breaks',
    );
  });
});
