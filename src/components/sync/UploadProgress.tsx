import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBytes } from '@/lib/format-bytes';
import { useUpload } from '@/queries/files/uploads';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** A bar and the sent size, for as long as the file is being sent. */
export function UploadProgress({ fileKey }: { fileKey: string }): ReactElement | null {
  const { t } = useTranslation();
  const upload = useUpload(fileKey);
  if (upload?.status !== 'uploading') return null;

  const { name, percent, sentBytes, sizeBytes } = upload;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <ProgressBar
        percent={percent}
        label={t('sync.uploadingFile', { name })}
        className="min-w-20 flex-1"
      />
      <Text variant="caption" color="muted-foreground">
        {t('sync.sentSize', { sent: formatBytes(sentBytes), total: formatBytes(sizeBytes) })}
      </Text>
    </View>
  );
}
