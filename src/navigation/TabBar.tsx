import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_BAR_HEIGHT, FloatingBar } from '@/components/ui/FloatingBar';
import { Icon } from '@/components/ui/Icon';
import { PrimaryGradient } from '@/components/ui/PrimaryGradient';
import { Text } from '@/components/ui/Text';
import { useApplicationCount } from '@/queries/enrollments/enrollments';
import { useTheme } from '@/theme/ThemeProvider';

const TAB_ICONS = {
  Home: House,
  Console: ShieldCheck,
  Courses: Compass,
  Projects: Palette,
  Portfolio: BookOpen,
  Profile: UserRound,
};

const MAX_BADGE_COUNT = 99;

type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  applicationCount: number;
  onPress(): void;
}

function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <View className="absolute left-1/2 top-1 ml-1.5 min-w-[18px] items-center rounded-full border border-card bg-danger px-1">
      <Text
        variant="badge"
        color="background"
        allowFontScaling={false}
        className="text-[10px] leading-[16px]"
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

function TabButton({ name, isSelected, applicationCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? 'primary-foreground' : 'muted-foreground';
  const label = t(`common.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-label={
        applicationCount > 0
          ? t('roster.applications.tabLabel', { label, count: applicationCount })
          : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon icon={TAB_ICONS[name]} size={22} color={color} />
      <Text
        variant="control"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        className="text-[11px] leading-[15px]"
      >
        {label}
      </Text>
      {applicationCount > 0 && <CountBadge count={applicationCount} />}
    </Pressable>
  );
}

/** Fades out the content that scrolls around and below the bar. */
function BottomFade(): ReactElement {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().bottom + FLOATING_BAR_HEIGHT + 16;
  return (
    <LinearGradient
      colors={[`${colors.background}00`, colors.background]}
      locations={[0, 0.6]}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height, pointerEvents: 'none' }}
    />
  );
}

export function TabBar({
  state: { routes, index: selectedIndex },
  navigation,
}: BottomTabBarProps): ReactElement {
  const applicationCount = useApplicationCount();
  const tabWidthPercent = 100 / routes.length;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withSpring(`${selectedIndex * tabWidthPercent}%` as const, {
      duration: 300,
      dampingRatio: 0.85,
    }),
  }));

  return (
    <>
      <BottomFade />
      <FloatingBar>
        <View role="tablist" className="m-1.5 flex-1 flex-row">
          <Animated.View
            style={[
              { position: 'absolute', height: '100%', width: `${tabWidthPercent}%` },
              indicatorStyle,
            ]}
          >
            {/* On a narrow phone, a pill as wide as its tab would cut the label's corners. */}
            <View className="h-full w-full min-w-[62px] self-center">
              <PrimaryGradient />
            </View>
          </Animated.View>
          {routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name as TabName}
              isSelected={index === selectedIndex}
              applicationCount={route.name === 'Console' ? applicationCount : 0}
              onPress={() => {
                void selectionAsync();
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
            />
          ))}
        </View>
      </FloatingBar>
    </>
  );
}
