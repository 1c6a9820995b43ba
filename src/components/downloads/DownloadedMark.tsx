import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';

export function DownloadedMark(): ReactElement {
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-primary">
      <Icon icon={ArrowDown} size={15} color="primary-foreground" />
    </View>
  );
}

/** Replaces a download button for content that is saved with the course. */
export function AvailableOfflineMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('downloads.availableOffline')}
      className="h-11 w-11 items-center justify-center"
    >
      <DownloadedMark />
    </View>
  );
}
