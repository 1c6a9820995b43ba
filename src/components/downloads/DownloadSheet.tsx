import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatBytes } from '@/lib/format-bytes';
import { hasTransfer } from '@/offline/downloads/download-state';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import { calculateShortfallBytes } from '@/offline/downloads/free-space';
import { useIsCellularRestricted } from '@/queries/downloads/use-is-cellular-restricted';
import { useFreeBytes } from '@/queries/downloads/use-free-bytes';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { describeShortfall } from './download-text';
import { DownloadSheetButtons } from './DownloadSheetButtons';
import { useDownloadSummary } from './use-download-summary';

interface DownloadSheetProps {
  target: DownloadTarget;
  isOpen: boolean;
  onClose(): void;
}

function SheetContent({ target, onClose }: Omit<DownloadSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { kind, title } = target;
  const summary = useDownloadSummary(target);
  const { state, percent, remainingBytes, sizeText, failureText, retryText } = summary;
  const freeBytes = useFreeBytes();
  const isOnline = useIsOnline();
  const isCellularRestricted = useIsCellularRestricted();

  const isComplete = state === 'downloaded';
  const isNewGroup = kind !== 'material' && !isComplete && !hasTransfer(state);
  const needsWifi = state === 'waitingForWifi' || (isNewGroup && isCellularRestricted);
  const shortfallBytes = isComplete
    ? 0
    : calculateShortfallBytes(remainingBytes, freeBytes ?? Infinity);
  const errorMessage = shortfallBytes > 0 ? describeShortfall(shortfallBytes) : failureText;

  return (
    <>
      <View className="flex-row gap-3">
        <IconTile icon={isComplete ? Check : Download} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {isNewGroup ? t('downloads.staysCurrent') : t(`downloads.state.${state}`)}
          </Text>
        </View>
      </View>
      <View className="gap-3 rounded-input bg-muted p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="subheading">{sizeText}</Text>
          {freeBytes !== undefined && (
            <Text variant="caption" color="muted-foreground">
              {t('downloads.freeSpace', { size: formatBytes(freeBytes) })}
            </Text>
          )}
        </View>
        {hasTransfer(state) && (
          <ProgressBar percent={percent} label={t('downloads.progressLabel', { title })} />
        )}
      </View>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {retryText ? (
        <Notice tone="warning" message={retryText} detail={t('downloads.retrying')} />
      ) : null}
      {needsWifi && <Notice tone="warning" icon={WifiOff} message={t('downloads.onCellular')} />}
      {!isOnline && !isComplete && (
        <Notice tone="warning" icon={CloudOff} message={t('downloads.startsWhenOnline')} />
      )}
      <DownloadSheetButtons
        target={target}
        summary={summary}
        needsWifi={needsWifi}
        hasSpace={shortfallBytes === 0}
        onClose={onClose}
      />
    </>
  );
}

/** Shows the size and state of `target` before any action on it. */
export function DownloadSheet({ target, isOpen, onClose }: DownloadSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={target.title} isTitleHidden>
      <SheetContent target={target} onClose={onClose} />
    </Sheet>
  );
}
