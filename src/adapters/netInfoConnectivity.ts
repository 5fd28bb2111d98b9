import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL. The app's own requests already test reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
