import NetInfo from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('allows requests, but no Wi-Fi downloads, before the first event', () => {
  expect(createNetInfoConnectivity().getState()).toEqual({ isOnline: true, isWifi: false });
});

it.each([
  ['wifi', true, { isOnline: true, isWifi: true }],
  ['ethernet', true, { isOnline: true, isWifi: true }],
  ['cellular', true, { isOnline: true, isWifi: false }],
  ['unknown', false, { isOnline: true, isWifi: false }],
  ['none', false, { isOnline: false, isWifi: false }],
])('reads type %s with isConnected %s as %j', (type, isConnected, expectedState) => {
  const connectivity = createNetInfoConnectivity();
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ type, isConnected });

  expect(connectivity.getState()).toEqual(expectedState);
});

it('disables the library’s reachability requests', () => {
  createNetInfoConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
