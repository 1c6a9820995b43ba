import AsyncStorage from '@react-native-async-storage/async-storage';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '../device';
import { expoAuthBrowser } from './auth-browser';
import { expoCalendar } from './calendar';
import { createNetInfoConnectivity } from './connectivity';
import { ExpoLinkHost } from './ExpoLinkHost';
import { ExpoPdfHost } from './ExpoPdfHost';
import { ExpoVideoHost } from './ExpoVideoHost';
import { ExpoYouTubeHost } from './ExpoYouTubeHost';
import { expoFileSystem } from './file-system';
import { nativeFontScaling } from './font-scaling';
import { expoImageResizer } from './image-resizer';
import { createExpoNotifications } from './notifications';
import { expoPermissions } from './permissions';
import { expoPickers } from './pickers';
import { expoSharing } from './sharing';
import { expoTokenStorage } from './token-storage';
import { expoUploader } from './uploader';
import { expoVideoFrames } from './video-frames';

export function createExpoDevice(): Device {
  return {
    authBrowser: expoAuthBrowser,
    calendar: expoCalendar,
    connectivity: createNetInfoConnectivity(),
    fileSystem: expoFileSystem,
    fontScaling: nativeFontScaling,
    imageResizer: expoImageResizer,
    keyValueStorage: AsyncStorage,
    notifications: createExpoNotifications(),
    permissions: expoPermissions,
    pickers: expoPickers,
    sharing: expoSharing,
    tokenStorage: expoTokenStorage,
    uploader: expoUploader,
    videoFrames: expoVideoFrames,
    LinkHost: ExpoLinkHost,
    PdfHost: ExpoPdfHost,
    SafeAreaProvider,
    VideoHost: ExpoVideoHost,
    YouTubeHost: ExpoYouTubeHost,
  };
}
