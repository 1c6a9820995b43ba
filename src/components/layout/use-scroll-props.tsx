import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/ThemeProvider';
import { FLOATING_BAR_HEIGHT } from '../ui/FloatingBar';
import { IsEdgeToEdgeContext } from './Screen';

/** How far past each edge of the screen a virtualised list renders rows, in points. */
export const DRAW_DISTANCE = 250;

interface SharedScrollProps extends Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'refreshControl'
> {
  contentContainerStyle: ViewStyle;
}

/** The margins and pull to refresh of a screen's scrolling content, which ends clear of the tab bar. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): SharedScrollProps {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const isEdgeToEdge = use(IsEdgeToEdgeContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: 20,
      paddingTop: 4,
      paddingBottom: insets.bottom + 24 + (isInTab ? FLOATING_BAR_HEIGHT : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        progressViewOffset={isEdgeToEdge ? insets.top : 0}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
