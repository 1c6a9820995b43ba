import type { ComponentType, PropsWithChildren } from 'react';
import type { AuthBrowser } from './auth-browser';
import type { Calendar } from './calendar';
import type { Connectivity } from './connectivity';
import type { FileSystem } from './file-system';
import type { FontScaling } from './font-scaling';
import type { ImageResizer } from './image-resizer';
import type { KeyValueStorage } from './key-value-storage';
import type { LinkHostProps } from './link-host';
import type { Notifications } from './notifications';
import type { PdfHostProps } from './pdf-host';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { Sharing } from './sharing';
import type { TokenStorage } from './token-storage';
import type { Uploader } from './uploader';
import type { VideoFrames } from './video-frames';
import type { VideoHostProps } from './video-host';
import type { YouTubeHostProps } from './youtube-host';

/** The capabilities that need a phone. Each interface is a thin wrapper around a library. */
export interface Device {
  authBrowser: AuthBrowser;
  calendar: Calendar;
  connectivity: Connectivity;
  fileSystem: FileSystem;
  fontScaling: FontScaling;
  imageResizer: ImageResizer;
  keyValueStorage: KeyValueStorage;
  notifications: Notifications;
  permissions: Permissions;
  pickers: Pickers;
  sharing: Sharing;
  tokenStorage: TokenStorage;
  uploader: Uploader;
  videoFrames: VideoFrames;
  LinkHost: ComponentType<LinkHostProps>;
  PdfHost: ComponentType<PdfHostProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  VideoHost: ComponentType<VideoHostProps>;
  YouTubeHost: ComponentType<YouTubeHostProps>;
}

/** What an entry point passes to `<App>`. */
export interface Dependencies {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  device: Device;
}
