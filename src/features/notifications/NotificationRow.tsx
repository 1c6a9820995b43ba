import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { StoredImage } from '@/components/StoredImage';
import { IconTile } from '@/components/ui/IconTile';
import { useGuardedPress } from '@/components/ui/PressGuardProvider';
import { Text } from '@/components/ui/Text';
import { formatDate, formatDateAs } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import type { DescribedNotification } from './notification-rows';
import type { NotificationSummary } from './notification-summary';

const TEXT_PROPS = { numberOfLines: 3, maxFontSizeMultiplier: MAX_FONT_SCALES.row };

function formatCreationTime({
  notification: { createdAt },
  period,
}: DescribedNotification): string {
  if (period === 'earlier') return formatDate(createdAt);
  return formatDateAs(createdAt, period === 'today' ? 'HH:mm' : 'EEE');
}

function NotificationImage({
  message,
  title,
  coverKey,
  icon,
  tone,
}: NotificationSummary): ReactElement {
  if (message) return <Avatar person={{ fullName: title }} />;
  if (!coverKey) return <IconTile icon={icon} tone={tone} />;
  return (
    <View className="h-11 w-11 overflow-hidden rounded-tile border border-border bg-muted">
      <StoredImage fileKey={coverKey} variant="thumbnail" />
    </View>
  );
}

interface NotificationRowProps {
  entry: DescribedNotification;
  onPress(): void;
}

export function NotificationRow({ entry, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const onGuardedPress = useGuardedPress(onPress);
  const { courseTitle, readAt } = entry.notification;
  const { title, detail, message, unavailableReason } = entry.summary;
  const description = unavailableReason
    ? t(`notifications.unavailable.${unavailableReason}`)
    : detail;

  return (
    <Pressable role="button" onPress={onGuardedPress} className="gap-2 px-4 py-3 active:opacity-60">
      <View className="flex-row items-center gap-3">
        <NotificationImage {...entry.summary} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" {...TEXT_PROPS}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" {...TEXT_PROPS}>
              {description}
            </Text>
          ) : null}
          <Text variant="caption" color="muted-foreground" {...TEXT_PROPS}>
            {joinDetails([courseTitle, formatCreationTime(entry)])}
          </Text>
        </View>
        {!readAt && (
          <View
            accessible
            role="img"
            aria-label={t('notifications.unread')}
            className="h-2.5 w-2.5 rounded-full bg-progress"
          />
        )}
      </View>
      {message ? (
        <Text {...TEXT_PROPS} numberOfLines={5} className="pb-1">
          {message}
        </Text>
      ) : null}
    </Pressable>
  );
}
