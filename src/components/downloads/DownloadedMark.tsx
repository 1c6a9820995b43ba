import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';

export function DownloadedMark(): ReactElement {
  return (
    <View className="items-center justify-center">
      <Icon icon={Smartphone} size={26} color="primary" />
      <View className="absolute pb-0.5">
        <Icon icon={Check} size={11} color="primary" />
      </View>
    </View>
  );
}

/** Replaces a download button for a saved lesson, which stays as long as its course. */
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
