import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotifications } from '@/queries/notifications/notifications';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const MAX_DISPLAYED_COUNT = 99;
/** A larger count would cover the icon. */
const MAX_COUNT_FONT_SCALE = 1.2;

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount, refetchIfStale } = useNotifications();
  useFocusEffect(refetchIfStale);

  return (
    <View>
      <IconButton
        icon={Bell}
        label={t('notifications.bell', { count: unreadCount })}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1.5 -top-1 min-w-[22px] items-center rounded-full border-2 border-background bg-primary px-1 py-px"
        >
          <Text
            variant="badge"
            color="primary-foreground"
            maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
          >
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
