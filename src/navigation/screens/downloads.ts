import { CourseDownloadsScreen } from '@/features/downloads/CourseDownloadsScreen';
import { DownloadsScreen } from '@/features/downloads/DownloadsScreen';

export const downloadScreens = {
  Downloads: DownloadsScreen,
  CourseDownloads: CourseDownloadsScreen,
};
