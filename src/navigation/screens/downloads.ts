import { DownloadsScreen } from '@/features/downloads/DownloadsScreen';

export const downloadScreens = {
  Downloads: DownloadsScreen,
};
