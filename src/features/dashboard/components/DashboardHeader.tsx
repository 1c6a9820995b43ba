import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { User } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';

/** In a narrower window, a third button leaves no space for the name. Profile also has Downloads. */
const MIN_WIDTH_FOR_DOWNLOADS = 375;

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date().getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Shows the signed-in account's name until `profile` has loaded. */
export function DashboardHeader({ profile }: { profile: User | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const person = profile ?? account;
  const hasDownloadsButton = useWindowDimensions().width >= MIN_WIDTH_FOR_DOWNLOADS;

  return (
    <View className="flex-row items-center gap-2 pb-2 pl-4 pr-5 pt-0.5">
      {person && (
        <Pressable
          role="button"
          accessibilityHint={t('dashboard.openProfile')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
          className="flex-1 flex-row items-center gap-2.5 active:opacity-60"
        >
          <Avatar person={person} hasRing />
          <View className="flex-1">
            <Text
              variant="caption"
              color="muted-foreground"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
            >
              {t(`dashboard.greeting.${getDayPeriod()}`)}
            </Text>
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.tight}>
              {person.fullName}
            </Text>
          </View>
        </Pressable>
      )}
      <IconButton
        icon={Search}
        label={t('dashboard.search')}
        onPress={() => navigation.navigate('Search')}
      />
      {hasDownloadsButton && (
        <IconButton
          icon={Download}
          label={t('dashboard.downloads')}
          onPress={() => navigation.navigate('Downloads')}
        />
      )}
      <NotificationBell />
    </View>
  );
}
