import {addEventListener, configure} from '@react-native-community/netinfo';

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  // NetInfo's reachability test polls a third-party URL, and the app must contact only its server.
  configure({reachabilityShouldRun: () => false});
  return addEventListener(state => listener(state.isConnected !== false));
}
