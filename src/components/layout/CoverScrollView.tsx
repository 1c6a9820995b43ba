import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Course } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { useTheme } from '@/theme/ThemeProvider';
import { CourseCover } from '../CourseCover';
import { Text } from '../ui/Text';
import { BackButton } from './BackButton';
import { ScreenList, type ScreenListProps } from './ScreenList';

/** The cover's height below the status bar. */
const COVER_HEIGHT = 184;
/** The scroll offsets between which the header fades in. Content reaches it at the second. */
const HEADER_FADE_OFFSETS = [40, 92];

interface CoverScrollViewProps<Item> {
  /** Undefined until the course has loaded. */
  course: Pick<Course, 'title' | 'discipline' | 'coverKey' | 'coverThumbhash'> | undefined;
  onRefresh(): Promise<unknown>;
  actions?: ReactNode;
  children: ReactNode;
  /** Virtualised rows below `children`. */
  list?: Pick<ScreenListProps<Item>, 'data' | 'keyExtractor' | 'renderItem'>;
}

/** Scrolling content below a cover that extends under the status bar of an edge-to-edge `Screen`. */
export function CoverScrollView<Item>({
  course,
  onRefresh,
  actions,
  children,
  list,
}: CoverScrollViewProps<Item>): ReactElement {
  const { top } = useSafeAreaInsets();
  const { background } = useTheme().colors;
  const scrollOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), HEADER_FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <View className="flex-1">
      <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: top }}>
        {/* The status bar's text follows the theme, so this keeps it legible over any cover. */}
        <LinearGradient
          colors={[`${background}CC`, `${background}99`, `${background}00`]}
          locations={[0, 0.35, 1]}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
          <View className="flex-1 border-b border-border bg-background" />
        </Animated.View>
        <View className="flex-row items-center gap-3 px-5 py-1.5">
          <BackButton variant="glass" />
          <Animated.View aria-hidden style={[{ flex: 1 }, fadeStyle]}>
            <Text
              variant="subheading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
            >
              {course?.title}
            </Text>
          </Animated.View>
          {actions}
        </View>
      </View>
      <ScreenList
        {...list}
        onRefresh={onRefresh}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingTop: 0 }}
      >
        <View className="-mx-5 -mb-5" style={{ height: top + COVER_HEIGHT }}>
          {course ? (
            <CourseCover course={course} className="flex-1" />
          ) : (
            <View className="flex-1 bg-muted" />
          )}
          <View className="absolute inset-x-0 -bottom-px h-7 rounded-t-card bg-background" />
        </View>
        {children}
      </ScreenList>
    </View>
  );
}
