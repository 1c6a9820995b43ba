import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Connectivity, ConnectivityState } from '../connectivity';

export function createNetInfoConnectivity(): Connectivity {
  const store = createStore<ConnectivityState>(() => ({ isOnline: true, isWifi: false }));
  // By default NetInfo polls a third party's host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type }) => {
    store.setState({
      // `isConnected` is also false for a transport that NetInfo does not recognise, such as USB.
      isOnline: type !== 'none',
      isWifi: type === 'wifi' || type === 'ethernet',
    });
  });
  // iOS reports no change of network to an app in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return store;
}
