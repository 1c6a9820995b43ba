import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Course } from '@/services/generated/api';
import { CourseCover } from '../CourseCover';
import type { ChoiceProps } from '../ui/choice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { COVER_HEADER_HEIGHT, CoverHeader } from './CoverHeader';
import { ScreenList, type ScreenListProps } from './ScreenList';

/** The cover's height below the status bar. */
const COVER_HEIGHT = 184;
/** The scroll offset at which `heading`, which overlaps the cover by 4, reaches the header. */
const HEADING_OFFSET = COVER_HEIGHT - 4 - COVER_HEADER_HEIGHT;

interface CoverScrollViewProps<Item, Tab extends string> {
  /** Undefined until the course has loaded. */
  course: Pick<Course, 'title' | 'discipline' | 'coverKey' | 'coverThumbhash'> | undefined;
  subtitle?: string;
  onRefresh(): Promise<unknown>;
  actions?: ReactNode;
  /** Replaces `actions` once `summary` has scrolled away. */
  collapsedActions?: ReactNode;
  /** Holds the course's title. The header shows that title once this has scrolled away. */
  heading: ReactNode;
  /** Between `heading` and `tabs`. */
  summary?: ReactNode;
  /** They stay below the header once they reach it. */
  tabs?: ChoiceProps<Tab>;
  children: ReactNode;
  /** Virtualised rows below `children`. */
  list?: Pick<ScreenListProps<Item>, 'data' | 'keyExtractor' | 'renderItem'>;
}

/** Scrolling content below a cover that extends under the status bar of an edge-to-edge `Screen`. */
export function CoverScrollView<Item, Tab extends string>({
  course,
  subtitle,
  onRefresh,
  actions,
  collapsedActions,
  heading,
  summary,
  tabs,
  children,
  list,
}: CoverScrollViewProps<Item, Tab>): ReactElement {
  const { top } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollOffset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [headingHeight, setHeadingHeight] = useState(Infinity);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  const [summaryBottom, setSummaryBottom] = useState(Infinity);
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = summaryBottom - top - COVER_HEADER_HEIGHT;

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { y } = nativeEvent.contentOffset;
    scrollOffset.set(y);
    setIsHeadingHidden(y > HEADING_OFFSET + headingHeight);
    // A scroll to `collapseOffset` is rounded to a pixel.
    setIsCollapsed(tabs !== undefined && y > collapseOffset - 1);
  }

  function selectTab(tab: Tab): void {
    if (isCollapsed) listRef.current?.scrollToOffset({ offset: collapseOffset, animated: false });
    tabs?.onChange(tab);
  }

  const tabBar = tabs && (
    <View className="px-5 py-2.5">
      <SegmentedControl {...tabs} role="tab" onChange={selectTab} />
    </View>
  );

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <CoverHeader
        scrollOffset={scrollOffset}
        title={isHeadingHidden || isCollapsed ? course?.title : undefined}
        subtitle={subtitle}
        actions={isCollapsed ? collapsedActions : actions}
      >
        {isCollapsed && tabBar}
      </CoverHeader>
      <ScreenList
        {...list}
        ref={listRef}
        onRefresh={onRefresh}
        onScroll={trackScroll}
        scrollEventThrottle={16}
        // Without `minHeight`, a short section would pull the cover back into view.
        contentContainerStyle={{
          paddingTop: 0,
          minHeight: isCollapsed && tabs ? viewportHeight + collapseOffset : 0,
        }}
      >
        <View
          testID="cover-summary"
          className="gap-4"
          onLayout={({ nativeEvent }) => setSummaryBottom(nativeEvent.layout.height)}
        >
          <View className="-mx-5 -mb-5" style={{ height: top + COVER_HEIGHT }}>
            {course ? (
              <CourseCover course={course} className="flex-1" />
            ) : (
              <View className="flex-1 bg-muted" />
            )}
            <View className="absolute inset-x-0 -bottom-px h-7 rounded-t-card bg-background" />
          </View>
          {heading ? (
            <View
              testID="cover-heading"
              onLayout={({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height)}
            >
              {heading}
            </View>
          ) : null}
          {summary}
        </View>
        {tabs && (
          <View
            className="-mx-5 -mb-2.5 -mt-4"
            style={isCollapsed && { height: tabBarHeight }}
            onLayout={({ nativeEvent }) => setTabBarHeight(nativeEvent.layout.height)}
          >
            {!isCollapsed && tabBar}
          </View>
        )}
        {children}
      </ScreenList>
    </View>
  );
}
