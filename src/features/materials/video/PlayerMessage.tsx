import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { FullScreen } from './use-full-screen';

interface PlayerMessageProps {
  title: string;
  description: string;
  fullScreen: FullScreen;
  /** Omitted when the video only waits for a connection. */
  onRetry?(): void;
}

/** Replaces a video that cannot play. */
export function PlayerMessage({
  title,
  description,
  fullScreen,
  onRetry,
}: PlayerMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 p-5">
      <Icon icon={onRetry ? CircleAlert : CloudOff} size={28} color="on-media-accent" />
      <View accessible role="alert" className="gap-1">
        <Text
          variant="subheading"
          color="on-media"
          className="text-center"
          maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="on-media"
          className="text-center"
          maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
        >
          {description}
        </Text>
      </View>
      {onRetry && (
        <Button
          variant="muted"
          size="small"
          icon={RefreshCw}
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
      {fullScreen.isActive && (
        <Button
          variant="muted"
          size="small"
          label={t('materials.video.exitFullScreen')}
          onPress={fullScreen.toggleFullScreen}
        />
      )}
    </View>
  );
}
