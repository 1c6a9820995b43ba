import type { Device } from '@/device/device';
import type { ApiClient } from '@/services/api-client';
import type { PreferenceStore } from '@/stores/preferences.store';

export interface DownloadQueue {
  close(): Promise<void>;
}

interface DownloadQueueOptions {
  device: Device;
  api: ApiClient;
  scope: string;
  devicePreferences: PreferenceStore;
}

export async function openDownloadQueue(_options: DownloadQueueOptions): Promise<DownloadQueue> {
  return { close: async () => undefined };
}
