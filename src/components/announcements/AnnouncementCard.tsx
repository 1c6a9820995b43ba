import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMessageTime } from '@/lib/format-message-time';
import { joinDetails } from '@/lib/join-details';
import type { Announcement } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Avatar } from '../Avatar';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface AnnouncementCardProps {
  announcement: Pick<Announcement, 'authorName' | 'body' | 'version' | 'createdAt'>;
  /** Precedes the time: the course or the audience. */
  detail?: string;
  isUnread?: boolean;
  /** Also truncates the text. */
  onPress?(): void;
  /** Content below the text. */
  children?: ReactNode;
}

export function AnnouncementCard({
  announcement,
  detail,
  isUnread,
  onPress,
  children,
}: AnnouncementCardProps): ReactElement {
  const { t } = useTranslation();
  const { body, version, createdAt } = announcement;
  const fullName = announcement.authorName ?? t('comments.unnamedAuthor.staff');

  return (
    <Card onPress={onPress} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar person={{ fullName }} size={40} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALES.row}>
            {fullName}
          </Text>
          <Text
            variant="caption"
            color="muted-foreground"
            maxFontSizeMultiplier={MAX_FONT_SCALES.row}
          >
            {joinDetails([
              detail,
              formatMessageTime(createdAt),
              version > 1 ? t('announcements.corrected') : null,
            ])}
          </Text>
        </View>
        {isUnread && (
          <View
            accessible
            role="img"
            aria-label={t('announcements.unread')}
            className="h-2.5 w-2.5 rounded-full bg-progress"
          />
        )}
      </View>
      <Text selectable={!onPress} numberOfLines={onPress ? 4 : undefined}>
        {body}
      </Text>
      {children}
    </Card>
  );
}
