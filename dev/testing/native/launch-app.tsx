// NativeWind skips this registration of React Native's components when NODE_ENV is "test".
import 'react-native-css-interop/dist/runtime/components';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { expoFileSystem } from '@/device/expo/file-system';
import { expoTokenStorage } from '@/device/expo/token-storage';
import { openAuthStore } from '@/stores/auth.store';
import { createAuthResult } from '../../fakes/api/resources/auth';
import { waitForNavigation } from '../navigation';

const PORTRAIT_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

const fetchSpy = jest.fn();
globalThis.fetch = fetchSpy;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index');
// Expo registers a placeholder under the same name when it loads.
const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
const RootComponent = getRootComponent();

export function setInsets(insets) {
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: { insets },
  });
}

/** Renders the component that index.ts registers, with `user` signed in or else as a visitor. */
export async function launchApp({ database, fetch }, user) {
  fetchSpy.mockImplementation(fetch);
  // jest-expo's assets have the hash "md5" and no content for the PDF host to copy.
  await expoFileSystem.writeFile('pdf-viewer/md5.html', '<!doctype html>');
  const auth = await openAuthStore(expoTokenStorage);
  if (user) await auth.saveSignIn(createAuthResult(database, database.users.getRow(user.id)));
  else await auth.clearSignIn();

  render(<RootComponent />);
  setInsets(PORTRAIT_INSETS);
  await waitForNavigation();
}
