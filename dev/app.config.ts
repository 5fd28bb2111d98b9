import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Relay Five',
  slug: 'relay-five',
  scheme: 'relayfive',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
