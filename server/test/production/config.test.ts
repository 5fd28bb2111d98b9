import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { parseConfig, serverConfigSchema } from '../../src/config.js';
import { REQUIRED_VARIABLES } from './productionEnvironment.js';

function parseWithOverrides(overrides) {
  return parseConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

describe('parseConfig', () => {
  it('uses the default of an optional variable that is blank', () => {
    expect(parseWithOverrides({ PORT: ' ' }).PORT).toBe(3000);
  });

  it('reduces PUBLIC_URL to its origin', () => {
    const config = parseWithOverrides({ PUBLIC_URL: ' https://Relay-Five.example/ ' });

    expect(config.PUBLIC_URL).toBe('https://relay-five.example');
  });

  it('accepts a private key with escaped line breaks', () => {
    const escapedPem = REQUIRED_VARIABLES.APP_STORE_PRIVATE_KEY.replaceAll('\n', '\\n');

    const config = parseWithOverrides({ APP_STORE_PRIVATE_KEY: escapedPem });

    expect(config.APP_STORE_PRIVATE_KEY.type).toBe('private');
  });

  it.each([
    ['OPERATOR_NAME', 'is not set', ' '],
    ['DATABASE_URL', 'must start with postgres://', 'mysql://user:password@database.example'],
    ['PORT', 'must be an integer from 0 to 65535', '70000'],
    ['PUBLIC_URL', 'must be an https URL', 'http://relay-five.example'],
    ['PUBLIC_URL', 'must be an https URL', 'relay-five.example'],
    ['PUBLIC_URL', 'must have no path', 'https://relay-five.example/api'],
    ['TRUSTED_PROXY_COUNT', 'must be an integer from 0 to 10', 'true'],
    ['SUPPORT_EMAIL', 'must be an email address', 'support'],
    ['TOKEN_ENCRYPTION_KEY', 'must be 64 hexadecimal digits', 'abcd'],
    ['APP_STORE_PRIVATE_KEY', 'must be an EC private key in PEM format', 'AuthKey.p8'],
    [
      'PLAY_SERVICE_ACCOUNT_PRIVATE_KEY',
      'must be an RSA private key in PEM format',
      REQUIRED_VARIABLES.APP_STORE_PRIVATE_KEY,
    ],
  ])('reports that %s %s, without its value', (name, expectedProblem, value) => {
    expect(() => parseWithOverrides({ [name]: value })).toThrow(
      new Error(`Invalid configuration (see .env.example):\n  ${name} ${expectedProblem}`),
    );
  });
});

describe('.env.example', () => {
  it('lists exactly the variables that the server reads', async () => {
    const example = await readFile(new URL('../../.env.example', import.meta.url), 'utf8');

    expect(new Set(example.match(/[A-Z_]+(?==)/g))).toEqual(
      new Set(Object.keys(serverConfigSchema.shape)),
    );
  });
});
