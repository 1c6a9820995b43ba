import { createStore } from 'zustand/vanilla';
import type { ConnectivityState } from '@/device/connectivity';
import type { Dependencies, Device } from '@/device/device';
import { nativeFontScaling } from '@/device/expo/font-scaling';
import { createFakeAuthBrowser, type FakeAuthBrowser } from './auth-browser';
import { createFakeCalendar, type FakeCalendar } from './calendar';
import { FakeLinkHost } from './FakeLinkHost';
import { FakePdfHost } from './FakePdfHost';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { FakeVideoHost } from './FakeVideoHost';
import { FakeYouTubeHost } from './FakeYouTubeHost';
import { createFakeFileSystem, type FakeFileSystem } from './file-system';
import { createFakeImageResizer } from './image-resizer';
import { createFakeKeyValueStorage } from './key-value-storage';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakePickers, type FakePickers } from './pickers';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createFakeTokenStorage } from './token-storage';
import { createFakeUploader } from './uploader';
import { createFakeVideoFrames } from './video-frames';

const NETWORK_STATES = {
  wifi: { isOnline: true, isWifi: true },
  cellular: { isOnline: true, isWifi: false },
  offline: { isOnline: false, isWifi: false },
};

interface FakeDevice extends Device {
  authBrowser: FakeAuthBrowser;
  calendar: FakeCalendar;
  fileSystem: FakeFileSystem;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  pickers: FakePickers;
  sharing: FakeSharing;
  /** Reaches the server while the device is online. */
  fetch: Dependencies['fetch'];
  setNetwork(network: keyof typeof NETWORK_STATES): void;
}

export function createFakeDevice(
  fetchFromServer: Dependencies['fetch'],
  storageDirectory: string,
): FakeDevice {
  const connectivity = createStore<ConnectivityState>(() => NETWORK_STATES.wifi);
  const fileSystem = createFakeFileSystem(storageDirectory);

  async function fetch(url: string, init: RequestInit): Promise<Response> {
    const response = connectivity.getState().isOnline && (await fetchFromServer(url, init));
    if (!response || !connectivity.getState().isOnline) throw new TypeError('device is offline');
    return response;
  }

  return {
    authBrowser: createFakeAuthBrowser(fetch),
    calendar: createFakeCalendar(),
    connectivity,
    fileSystem,
    fontScaling: nativeFontScaling,
    imageResizer: createFakeImageResizer(storageDirectory),
    keyValueStorage: createFakeKeyValueStorage(),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    pickers: createFakePickers(storageDirectory),
    sharing: createFakeSharing(fileSystem),
    tokenStorage: createFakeTokenStorage(),
    uploader: createFakeUploader(fetch, fileSystem),
    videoFrames: createFakeVideoFrames(storageDirectory),
    LinkHost: FakeLinkHost,
    PdfHost: FakePdfHost,
    SafeAreaProvider: FakeSafeAreaProvider,
    VideoHost: FakeVideoHost,
    YouTubeHost: FakeYouTubeHost,
    fetch,
    setNetwork: (network) => connectivity.setState(NETWORK_STATES[network]),
  };
}
