import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as connected, so that a request is attempted. */
export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(state => listener(state.isConnected ?? true));
}
