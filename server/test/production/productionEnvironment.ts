import { generateKeyPairSync } from 'node:crypto';

function generatePrivateKeyPem(keyType, options) {
  return generateKeyPairSync(keyType, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
}

/** A valid value for each required variable of the production server. */
export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.example/relay_five',
  PUBLIC_URL: 'https://relay-five.example',
  TRUSTED_PROXY_COUNT: '1',
  OPERATOR_NAME: 'Production Operator',
  SUPPORT_EMAIL: 'support@relay-five.example',
  TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
  GOOGLE_CLIENT_ID: 'google-client',
  APPLE_SERVICES_ID: 'apple-client',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
  APPLE_SIGN_IN_PRIVATE_KEY: generatePrivateKeyPem('ec', { namedCurve: 'P-256' }),
  APP_STORE_ISSUER_ID: 'issuer-id',
  APP_STORE_KEY_ID: 'KEY7654321',
  APP_STORE_PRIVATE_KEY: generatePrivateKeyPem('ec', { namedCurve: 'P-256' }),
  PLAY_SERVICE_ACCOUNT_EMAIL: 'billing@relay-five.example',
  PLAY_SERVICE_ACCOUNT_PRIVATE_KEY: generatePrivateKeyPem('rsa', { modulusLength: 2048 }),
};
