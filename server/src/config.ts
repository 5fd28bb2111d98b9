import { createPrivateKey, createSecretKey, type KeyObject } from 'node:crypto';
import { config as loadDotenv } from 'dotenv';
import { z } from 'zod';

/** A line break may be written as `\n`, as in Google's JSON key file. */
function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodType<KeyObject> {
  const message = `must be an ${keyType.toUpperCase()} private key in PEM format`;
  return z
    .string()
    .transform((pem, context) => {
      try {
        return createPrivateKey(pem.replaceAll('\\n', '\n'));
      } catch {
        context.addIssue(message);
        return z.NEVER;
      }
    })
    .refine((key) => key.asymmetricKeyType === keyType, message);
}

function createIntegerSchema(max: number): z.ZodType<number> {
  return z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) <= max,
      `must be an integer from 0 to ${max}`,
    )
    .transform(Number);
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSchema(65_535).default(3000),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'))
    .default('info'),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: 'must be an https URL' })
    .transform((text) => new URL(text))
    .refine((url) => url.pathname === '/', 'must have no path')
    .transform((url) => url.origin),
  TRUSTED_PROXY_COUNT: createIntegerSchema(10),
  OPERATOR_NAME: z.string(),
  SUPPORT_EMAIL: z.string().pipe(z.email('must be an email address')),
  APPLICATION_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a reverse domain name')
    .default('com.relayfive.app'),
  TOKEN_ENCRYPTION_KEY: z
    .string()
    .regex(/^[\da-f]{64}$/i, 'must be 64 hexadecimal digits')
    .transform((hex) => createSecretKey(hex, 'hex')),
  GOOGLE_CLIENT_ID: z.string(),
  APPLE_SERVICES_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: createPrivateKeySchema('ec'),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ec'),
  PLAY_SERVICE_ACCOUNT_EMAIL: z.string(),
  PLAY_SERVICE_ACCOUNT_PRIVATE_KEY: createPrivateKeySchema('rsa'),
});
export type ServerConfig = z.output<typeof serverConfigSchema>;

/** Throws one error that names every missing or invalid variable, and none of their values. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name} ${variables[name] ? message : 'is not set'}`;
    });
    throw new Error(['Invalid configuration (see .env.example):', ...problems].join('\n'));
  }
  return result.data;
}

/** Reads the process environment and then ./.env. Exits the process if the result is invalid. */
export function loadConfig<Config>(schema: z.ZodType<Config>): Config {
  loadDotenv({ quiet: true });
  try {
    return parseConfig(schema, process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
