import type { Settings } from '../src/settings.js';

export const devSettings: Settings = {
  publicUrl: 'https://relay-five.example',
  applicationId: 'com.relayfive.app',
  signInClientIds: { apple: 'dev-apple-client', google: 'dev-google-client' },
  operator: { name: 'Example Running Co.', supportEmail: 'support@relay-five.example' },
  trustedProxyCount: 0,
  rateLimits: null,
};
