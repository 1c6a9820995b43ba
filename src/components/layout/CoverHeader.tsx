import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { useTheme } from '@/theme/ThemeProvider';
import { Text } from '../ui/Text';
import { BackButton } from './BackButton';

/** Below the status bar, and without `children`. */
export const COVER_HEADER_HEIGHT = 56;
/** The scroll offsets between which the header fades in. Content reaches it at the second. */
const FADE_OFFSETS = [40, 92];
const TITLE_FADE_MS = 150;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALES.bar };

interface CoverHeaderProps {
  scrollOffset: SharedValue<number>;
  /** Undefined while the content shows the title. */
  title: string | undefined;
  subtitle: string | undefined;
  actions: ReactNode;
  children: ReactNode;
}

/** Floats over a cover, and becomes an opaque bar as the cover scrolls away. */
export function CoverHeader({
  scrollOffset,
  title,
  subtitle,
  actions,
  children,
}: CoverHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { background } = useTheme().colors;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <View
      testID="cover-header"
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: top }}
    >
      {/* The status bar's text follows the theme, so this keeps it legible over any cover. */}
      <LinearGradient
        colors={[`${background}CC`, `${background}99`, `${background}00`]}
        locations={[0, 0.35, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View className="flex-1 border-b border-border bg-background" />
      </Animated.View>
      <View className="flex-row items-center gap-3 px-5" style={{ height: COVER_HEADER_HEIGHT }}>
        <BackButton variant={children ? 'muted' : 'glass'} />
        <View aria-hidden className="flex-1">
          {title ? (
            <Animated.View entering={FadeIn.duration(TITLE_FADE_MS)}>
              <Text {...LINE_PROPS} variant="subheading">
                {title}
              </Text>
              {subtitle ? (
                <Text {...LINE_PROPS} variant="caption" color="muted-foreground">
                  {subtitle}
                </Text>
              ) : null}
            </Animated.View>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
