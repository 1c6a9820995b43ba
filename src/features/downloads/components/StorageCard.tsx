import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/hooks/use-preference';
import { formatBytes } from '@/lib/format-bytes';
import { wifiOnlyPreference } from '@/offline/downloads/download';
import { useDownloadedBytes } from '@/queries/downloads/downloads';
import { useFreeBytes } from '@/queries/downloads/use-free-bytes';

function StorageUsage(): ReactElement {
  const { t } = useTranslation();
  const videoBytes = useDownloadedBytes(({ type }) => type === 'video');
  const pdfBytes = useDownloadedBytes(({ type }) => type === 'pdf');
  const freeBytes = useFreeBytes();
  const usedBytes = videoBytes + pdfBytes;
  const segments = (
    [
      { type: 'video', tone: 'interior', colorClass: 'bg-interior', sizeBytes: videoBytes },
      { type: 'pdf', tone: 'fashion', colorClass: 'bg-fashion', sizeBytes: pdfBytes },
    ] as const
  ).filter(({ sizeBytes }) => sizeBytes > 0);

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading">{formatBytes(usedBytes)}</Text>
        {freeBytes !== undefined && (
          <Text variant="caption" color="muted-foreground">
            {t('downloads.freeSpace', { size: formatBytes(freeBytes) })}
          </Text>
        )}
      </View>
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-border">
        {segments.map(({ type, colorClass, sizeBytes }) => (
          <View
            key={type}
            className={`min-w-2.5 rounded-full ${colorClass}`}
            style={{ width: `${(sizeBytes * 100) / (usedBytes + (freeBytes ?? Infinity))}%` }}
          />
        ))}
      </View>
      {segments.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {segments.map(({ type, tone, sizeBytes }) => (
            <Badge
              key={type}
              tone={tone}
              label={t(`downloads.${type}Size`, { size: formatBytes(sizeBytes) })}
            />
          ))}
        </View>
      )}
    </>
  );
}

export function StorageCard(): ReactElement {
  const { t } = useTranslation();
  const [isWifiOnly, setIsWifiOnly] = usePreference(wifiOnlyPreference);
  return (
    <Card className="gap-3 pb-2.5">
      <StorageUsage />
      <View className="flex-row items-center border-t border-border pt-1.5">
        <Text variant="label" className="flex-1">
          {t('downloads.wifiOnly')}
        </Text>
        <View className="-mr-2">
          <Switch label={t('downloads.wifiOnly')} value={isWifiOnly} onChange={setIsWifiOnly} />
        </View>
      </View>
    </Card>
  );
}
