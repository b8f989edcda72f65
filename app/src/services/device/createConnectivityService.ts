import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from './ConnectivityService';

export function createConnectivityService(apiUrl: string): ConnectivityService {
  // NetInfo's default reachability URL is a third party's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
