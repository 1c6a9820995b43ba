import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRunning, type DownloadState } from '@/offline/downloads/download-state';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import { useDownloadProgress } from '@/queries/downloads/downloads';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { DownloadedMark } from './DownloadedMark';

const RING_ICONS = {
  downloading: Pause,
  queued: Pause,
  paused: ArrowDown,
  waitingForConnection: CloudOff,
  waitingForWifi: Wifi,
};

interface DownloadIndicatorProps {
  target: DownloadTarget;
  state: DownloadState;
}

export function DownloadIndicator({ target, state }: DownloadIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const { percent } = useDownloadProgress(target);

  if (state === 'downloaded') return <DownloadedMark />;
  if (state === 'notDownloaded') return <Icon icon={Download} size={22} color="muted-foreground" />;
  if (state === 'outdated') return <Icon icon={RefreshCw} size={22} color="warning" />;
  if (state === 'failed') return <Icon icon={CircleAlert} size={24} color="danger" />;

  const isActive = isRunning(state);
  return (
    <ProgressRing
      size={28}
      percent={percent}
      color={isActive ? 'progress' : 'muted-foreground'}
      label={t('downloads.progressLabel', { title: target.title })}
    >
      <Icon
        icon={RING_ICONS[state]}
        size={isActive ? 12 : 14}
        color={isActive ? 'primary' : 'muted-foreground'}
        isFilled={isActive}
      />
    </ProgressRing>
  );
}
