import { useTranslation } from 'react-i18next';
import { formatBytes } from '@/lib/format-bytes';
import { joinDetails } from '@/lib/join-details';
import { hasCurrentCopy, type Download } from '@/offline/downloads/download';
import { createCourseTarget, type DownloadTarget } from '@/offline/downloads/download-target';
import { useCourseContent } from '@/queries/courses/course-content';
import { useDownloadedBytes, useDownloads, useMissingAssets } from '@/queries/downloads/downloads';
import type { CourseContent } from '@/services/generated/api';

interface CourseDownloads {
  /** Downloads outlive signing out and the saved content does not, so it can be missing. */
  content: CourseContent | undefined;
  /** Everything of the course that is on the phone, partial files included. */
  target: DownloadTarget;
  /** In the order of the course's outline. */
  savedDownloads: Download[];
  /** "3 of 4 files · 251 MB". */
  usageText: string;
  /** True when the phone has the current version of each of the course's files and assets. */
  isComplete: boolean;
}

export function useCourseDownloads(courseId: string): CourseDownloads {
  const { t } = useTranslation();
  const content = useCourseContent(courseId).data;
  const sources = useDownloads().filter((download) => download.courseId === courseId);
  const title = content?.course.title ?? t('downloads.unknownCourse');
  const target: DownloadTarget = { kind: 'course', id: courseId, courseId, title, sources };
  const wholeCourse = content ? createCourseTarget(content) : target;
  const materialIds = wholeCourse.sources.filter(({ file }) => file).map(({ id }) => id);
  const hasAssets = useMissingAssets(wholeCourse).length === 0;
  const usedBytes = useDownloadedBytes((download) => download.courseId === courseId);
  const savedDownloads = sources
    .filter(({ savedFile }) => savedFile)
    .sort((first, second) => materialIds.indexOf(first.id) - materialIds.indexOf(second.id));

  function formatFileCount(): string {
    const savedCount = savedDownloads.length;
    if (!content) return t('downloads.fileCount', { count: savedCount });
    if (hasAssets && savedCount >= materialIds.length) return t('downloads.wholeCourse');
    return t('downloads.partialFileCount', { savedCount, count: materialIds.length });
  }

  return {
    content,
    target,
    savedDownloads,
    isComplete:
      hasAssets &&
      savedDownloads.filter((download) => hasCurrentCopy(download, download)).length >=
        materialIds.length,
    usageText: joinDetails([formatFileCount(), formatBytes(usedBytes)]),
  };
}
