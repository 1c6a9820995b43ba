import { NavigationContainer } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';

export function getNavigation() {
  return screen.UNSAFE_getByType(NavigationContainer).props.ref.current;
}

export function waitForNavigation() {
  return waitFor(() => expect(getNavigation()?.isReady()).toBe(true), { interval: 5 });
}

/** Opens a screen above the current one, for a test that is not about how the user gets there. */
export function openScreen(name, params) {
  return act(async () => getNavigation().navigate(name, params));
}
