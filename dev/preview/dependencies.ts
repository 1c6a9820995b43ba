import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Dependencies } from '@/device/device';
import { expoAuthBrowser } from '@/device/expo/auth-browser';
import { BrowserLinkHost } from './device/BrowserLinkHost';
import { BrowserPdfHost } from './device/BrowserPdfHost';
import { BrowserSafeAreaProvider } from './device/BrowserSafeAreaProvider';
import { BrowserVideoHost } from './device/BrowserVideoHost';
import { BrowserYouTubeHost } from './device/BrowserYouTubeHost';
import { browserCalendar } from './device/calendar';
import { browserFileSystem } from './device/file-system';
import { browserFontScaling } from './device/font-scaling';
import { browserImageResizer } from './device/image-resizer';
import {
  browserUploader,
  createBrowserConnectivity,
  fetchOverSimulatedNetwork,
} from './device/network';
import { browserNotifications } from './device/notifications';
import { browserPermissions } from './device/permissions';
import { browserPickers } from './device/pickers';
import { browserSharing } from './device/sharing';
import { browserTokenStorage } from './device/token-storage';
import { trackFileOperations } from './device/track-file-operations';
import { browserVideoFrames } from './device/video-frames';
import { previewSettingsStore } from './preview-settings.store';

export function createPreviewDependencies(): Dependencies {
  return {
    apiUrl: previewSettingsStore.getState().apiUrl,
    fetch: fetchOverSimulatedNetwork,
    device: {
      authBrowser: expoAuthBrowser,
      calendar: browserCalendar,
      connectivity: createBrowserConnectivity(),
      fileSystem: trackFileOperations(browserFileSystem),
      fontScaling: browserFontScaling,
      imageResizer: browserImageResizer,
      keyValueStorage: AsyncStorage,
      notifications: browserNotifications,
      permissions: browserPermissions,
      pickers: browserPickers,
      sharing: browserSharing,
      tokenStorage: browserTokenStorage,
      uploader: browserUploader,
      videoFrames: browserVideoFrames,
      LinkHost: BrowserLinkHost,
      PdfHost: BrowserPdfHost,
      SafeAreaProvider: BrowserSafeAreaProvider,
      VideoHost: BrowserVideoHost,
      YouTubeHost: BrowserYouTubeHost,
    },
  };
}
