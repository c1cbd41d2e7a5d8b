import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Services } from '../services';

export function createConnectivitySubscriber(): Services['subscribeToConnectivity'] {
  // On iOS, netinfo otherwise requests a Google URL every 60 seconds.
  configure({ reachabilityShouldRun: () => false });
  // isConnected is null while unknown, and isInternetReachable is always false without the request.
  return (listener) => addEventListener((state) => listener(state.isConnected !== false));
}
