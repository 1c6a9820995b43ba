import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { prepareFakes } from './fakes';

function getNavigation() {
  return screen.UNSAFE_getByType(NavigationContainer).props.ref.current;
}

async function mountApp(dependencies) {
  render(<App dependencies={dependencies} />);
  await waitFor(() => expect(getNavigation()?.isReady()).toBe(true), { interval: 5 });
}

/** Opens a screen above the current one, for a test that is not about how the user gets there. */
function openScreen(name, params) {
  return act(async () => getNavigation().navigate(name, params));
}

/** Starts the whole app on the fakes. Takes the options of `prepareFakes`, and a first `route`. */
export async function renderApp({ route, ...options } = {}) {
  const { api, device, dependencies } = await prepareFakes(options);
  await mountApp(dependencies);
  if (route) await openScreen(route.name, route.params);

  return {
    api,
    device,
    openScreen,
    getCurrentRoute: () => getNavigation().getCurrentRoute(),
    /** Ends the app and its requests, then starts it with only what the device has stored. */
    async restartApp() {
      await screen.unmountAsync();
      await act(async () => api.closeConnections());
      await mountApp(dependencies);
    },
  };
}
