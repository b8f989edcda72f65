import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from './ConnectivityService';

export function createConnectivityService(): ConnectivityService {
  // By default NetInfo polls a third party's URL. Sync requests already show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
