import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(apiBaseUrl: string): Connectivity {
  // By default NetInfo polls a Google address. The app's own requests already show whether the
  // server is reachable, so the poll is both redirected and switched off.
  configure({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
