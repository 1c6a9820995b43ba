import { LinearGradient } from 'expo-linear-gradient';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { DashboardCourse } from '@/services/generated/api';
import { useTheme } from '@/theme/ThemeProvider';

interface HeroCardProps {
  course: DashboardCourse;
  overline: string;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function HeroCard({
  course,
  overline,
  title,
  subtitle,
  onPress,
}: HeroCardProps): ReactElement {
  const shade = useTheme().colors['media-shade'];
  return (
    <SpringPressable
      onPress={onPress}
      surfaceClassName="min-h-48 justify-end overflow-hidden rounded-card bg-media-shade pt-12"
    >
      <CourseCover course={course} className="absolute inset-0" />
      {/* The fade ends above the text, which stays legible at any size and on a white cover. */}
      <LinearGradient
        colors={[`${shade}00`, `${shade}8C`, `${shade}BF`]}
        locations={[0, 0.65, 1]}
        style={{ height: 64 }}
      />
      <View className="flex-row items-end gap-3 px-4 pb-4">
        <LinearGradient colors={[`${shade}BF`, `${shade}F2`]} style={StyleSheet.absoluteFill} />
        <View className="flex-1 gap-0.5">
          <Text variant="overline" color="on-media-accent">
            {overline}
          </Text>
          <Text variant="heading" color="on-media" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="on-media" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-on-media">
          <Icon icon={Play} color="media-shade" isFilled />
        </View>
      </View>
    </SpringPressable>
  );
}
