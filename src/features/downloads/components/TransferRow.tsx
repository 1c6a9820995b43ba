import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DownloadSheet } from '@/components/downloads/DownloadSheet';
import { DownloadStateText } from '@/components/downloads/DownloadStateText';
import { useDownloadSummary } from '@/components/downloads/use-download-summary';
import { MaterialIcon } from '@/components/MaterialIcon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatBytes } from '@/lib/format-bytes';
import { joinDetails } from '@/lib/join-details';
import type { Download } from '@/offline/downloads/download';
import { createSourceTarget } from '@/offline/downloads/download-target';
import { useDownloadActions } from '@/queries/downloads/downloads.commands';

const CONTROLS_BY_STATUS = {
  pending: { icon: Pause, label: 'pause', action: 'pauseDownload' },
  paused: { icon: Play, label: 'resume', action: 'resumeDownload' },
  failed: { icon: RefreshCw, label: 'retry', action: 'resumeDownload' },
  idle: { icon: RefreshCw, label: 'update', action: 'startDownload' },
} as const;

export const TransferRow = memo(function TransferRow({
  download,
}: {
  download: Download;
}): ReactElement {
  const { t } = useTranslation();
  const { title, type, status } = download;
  const target = createSourceTarget(download);
  const summary = useDownloadSummary(target);
  const actions = useDownloadActions(target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasStarted = summary.state === 'downloading' || summary.percent > 0;
  const { icon, label, action } = CONTROLS_BY_STATUS[status];

  return (
    <>
      <ListRow
        title={title}
        leading={<MaterialIcon type={type} />}
        control={
          <View className="pr-2">
            <IconButton
              icon={icon}
              label={t(`downloads.label.${label}`, { title })}
              onPress={actions[action]}
            />
          </View>
        }
        onPress={() => setIsSheetOpen(true)}
      >
        {hasStarted && (
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
            <ProgressBar
              percent={summary.percent}
              label={t('downloads.progressLabel', { title })}
              className="min-w-10 flex-1"
            />
            <Text variant="caption" color="muted-foreground">
              {summary.sizeText}
            </Text>
          </View>
        )}
        {!hasStarted && summary.state === 'queued' && (
          <Text variant="caption" color="muted-foreground">
            {joinDetails([t('downloads.state.queued'), formatBytes(summary.remainingBytes)])}
          </Text>
        )}
        <DownloadStateText summary={summary} />
      </ListRow>
      <DownloadSheet target={target} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
});
