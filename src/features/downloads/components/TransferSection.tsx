import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { TextButtonProps } from '@/components/ui/TextButton';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Download } from '@/offline/downloads/download';
import { useIsCellularRestricted } from '@/queries/downloads/use-is-cellular-restricted';
import { useDownloadCommand } from '@/queries/downloads/downloads.commands';
import { TransferRow } from './TransferRow';

const COLLAPSED_ROW_COUNT = 4;

export function TransferSection({ transfers }: { transfers: Download[] }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useDownloadCommand();
  const isOnline = useIsOnline();
  const isCellularRestricted = useIsCellularRestricted();
  const [isExpanded, setIsExpanded] = useState(false);

  const ids = transfers.map(({ id }) => id);
  const pendingTransfers = transfers.filter(({ status }) => status === 'pending');
  const restrictedIds = pendingTransfers
    .filter(({ allowsCellular }) => isCellularRestricted && !allowsCellular)
    .map(({ id }) => id);
  const isRunning = isOnline && pendingTransfers.length > restrictedIds.length;
  // Outdated files come last, so that they do not push running transfers out of the collapsed list.
  const visibleTransfers = [
    ...transfers.filter(({ status }) => status !== 'idle'),
    ...transfers.filter(({ status }) => status === 'idle'),
  ].slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);

  function selectAction(): TextButtonProps | undefined {
    if (pendingTransfers.length > 0) {
      return {
        label: t('downloads.action.pauseAll'),
        onPress: () => runCommand((queue) => queue.pauseDownloads(ids)),
      };
    }
    if (transfers.every(({ status }) => status === 'idle')) return undefined;
    return {
      label: t('downloads.action.resumeAll'),
      onPress: () => runCommand((queue) => queue.resumeDownloads(ids)),
    };
  }

  return (
    <>
      <SectionHeader title={t('downloads.inProgress')} action={selectAction()} />
      {restrictedIds.length > 0 && (
        <Notice
          tone="warning"
          icon={WifiOff}
          message={t('downloads.noWifi')}
          detail={t('downloads.action.useCellularShort')}
          onPress={() => runCommand((queue) => queue.allowCellular(restrictedIds))}
        />
      )}
      <ListGroup>
        {visibleTransfers.map((download) => (
          <TransferRow key={download.id} download={download} />
        ))}
        {visibleTransfers.length < transfers.length && (
          <ListRow
            title={t('downloads.action.showAll', { total: transfers.length })}
            titleColor="primary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {isRunning && (
        <Text variant="caption" color="muted-foreground" className="-mt-1 px-4">
          {t('downloads.keepOpen')}
        </Text>
      )}
    </>
  );
}
