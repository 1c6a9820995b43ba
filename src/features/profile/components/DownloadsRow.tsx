import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBytes } from '@/lib/format-bytes';
import { useDownloadedBytes } from '@/queries/downloads/downloads';
import { SettingsRow } from './SettingsRow';

export function DownloadsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const downloadedBytes = useDownloadedBytes();
  return (
    <SettingsRow
      icon={Download}
      title={t('profile.downloads')}
      value={downloadedBytes > 0 ? formatBytes(downloadedBytes) : t('profile.noDownloads')}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
