import Constants from 'expo-constants';

/** From API_BASE_URL, which app.config.ts validates at build time. */
export const apiBaseUrl = Constants.expoConfig?.extra?.apiBaseUrl as string;
