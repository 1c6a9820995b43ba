import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBytes } from '@/lib/format-bytes';
import { hasTransfer, isRunning, type DownloadState } from '@/offline/downloads/download-state';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import { useDownloadActions } from '@/queries/downloads/downloads.commands';
import { Button } from '../ui/Button';
import { TextButton } from '../ui/TextButton';
import type { DownloadSummary } from './use-download-summary';

interface DownloadSheetButtonsProps {
  target: DownloadTarget;
  summary: DownloadSummary;
  needsWifi: boolean;
  hasSpace: boolean;
  onClose(): void;
}

export function DownloadSheetButtons({
  target,
  summary: { state, remainingBytes, hasSavedCopy },
  needsWifi,
  hasSpace,
  onClose,
}: DownloadSheetButtonsProps): ReactElement {
  const { t } = useTranslation();
  const actions = useDownloadActions(target);
  const size = formatBytes(remainingBytes);
  const startLabels: Partial<Record<DownloadState, string>> = {
    notDownloaded: t('downloads.action.download', { size }),
    outdated: t('downloads.action.update', { size }),
    paused: t('downloads.action.resume'),
    failed: t('common.retry'),
  };
  const isStarted = hasTransfer(state);
  const startLabel = startLabels[state];
  const createPressHandler = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <View className="gap-3">
      {startLabel ? (
        <Button
          label={needsWifi ? t('downloads.action.downloadOnWifi') : startLabel}
          isDisabled={!hasSpace}
          onPress={createPressHandler(isStarted ? actions.resumeDownload : actions.startDownload)}
        />
      ) : null}
      {needsWifi && (
        <Button
          variant="tinted"
          label={t('downloads.action.useCellular')}
          isDisabled={!hasSpace}
          onPress={createPressHandler(
            isStarted ? actions.resumeOnCellular : actions.startOnCellular,
          )}
        />
      )}
      {isRunning(state) && (
        <Button
          variant="tinted"
          label={t('downloads.action.pause')}
          onPress={createPressHandler(actions.pauseDownload)}
        />
      )}
      {isStarted && (
        <Button
          variant="danger"
          label={t('downloads.action.cancel')}
          onPress={createPressHandler(actions.cancelDownload)}
        />
      )}
      {hasSavedCopy && !isStarted && (
        <Button
          variant="danger"
          label={t('downloads.action.remove')}
          onPress={createPressHandler(actions.removeDownload)}
        />
      )}
      <TextButton label={t('common.close')} onPress={onClose} />
    </View>
  );
}
