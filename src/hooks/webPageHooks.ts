import { openBrowserAsync } from 'expo-web-browser';
import { logError } from '../utils/logError';
import { useAdapters } from './contextHooks';

type WebPageName = 'privacy' | 'terms' | 'support';

/** Returns a function that opens one of the server's public pages in the in-app browser. */
export function useOpenWebPage(): (pageName: WebPageName) => void {
  const { apiBaseUrl } = useAdapters();
  return (pageName) => {
    openBrowserAsync(`${apiBaseUrl}/${pageName}`).catch((error) => logError('openWebPage', error));
  };
}
