import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { prepareFakes } from './fakes';
import { getNavigation, openScreen, waitForNavigation } from './navigation';

async function mountApp(dependencies) {
  render(<App dependencies={dependencies} />);
  await waitForNavigation();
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
