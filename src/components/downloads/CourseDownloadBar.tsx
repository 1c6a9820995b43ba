import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DownloadState } from '@/offline/downloads/download-state';
import { createCourseTarget, hasFiles } from '@/offline/downloads/download-target';
import type { CourseContent } from '@/services/generated/api';
import { Notice } from '../ui/Notice';
import { DownloadSheet } from './DownloadSheet';
import { useDownloadSummary } from './use-download-summary';

const NOTICE_PROPS = {
  notDownloaded: { icon: Download, tone: 'primary' },
  downloading: { icon: Download, tone: 'primary' },
  queued: { icon: Download, tone: 'primary' },
  waitingForConnection: { icon: CloudOff, tone: 'neutral' },
  waitingForWifi: { icon: Wifi, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'danger' },
  paused: { icon: Pause, tone: 'neutral' },
  outdated: { icon: RefreshCw, tone: 'warning' },
  downloaded: { icon: CircleCheck, tone: 'primary' },
} as const;

/** Renders nothing for a course without files. */
export function CourseDownloadBar({ content }: { content: CourseContent }): ReactElement | null {
  const { t } = useTranslation();
  const target = createCourseTarget(content);
  const { state, sizeText } = useDownloadSummary(target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!hasFiles(target)) return null;

  const courseMessages: Partial<Record<DownloadState, string>> = {
    notDownloaded: t('downloads.downloadCourse'),
    downloaded: t('downloads.courseDownloaded'),
  };
  return (
    <>
      <Notice
        {...NOTICE_PROPS[state]}
        message={courseMessages[state] ?? t(`downloads.state.${state}`)}
        detail={sizeText}
        onPress={() => setIsSheetOpen(true)}
      />
      <DownloadSheet target={target} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
