import { useMemo, useState } from 'react';
import {
  Animated,
  useWindowDimensions,
  type NativeScrollEvent,
  type ScrollViewProps,
} from 'react-native';
import { MAX_FONT_SCALES, useFontScale } from '@/theme/font-scaling';
import type { Assessment } from '@server/features/grades/assessments.rules';

/** In points, at the default text size. */
const NAME_WIDTH = 120;
const COLUMN_WIDTH = 68;
const HEADER_HEIGHT = 58;
const ROW_HEIGHT = 54;
/** The screen's margins and the card's borders. */
const HORIZONTAL_INSET = 42;
/** Mounted on each side of the visible columns. */
const OVERSCAN_COLUMN_COUNT = 3;

export const MAX_TABLE_FONT_SCALE = MAX_FONT_SCALES.bar;

export interface TableLayout {
  tableWidth: number;
  nameWidth: number;
  columnWidth: number;
  headerHeight: number;
  rowHeight: number;
  mountedAssessments: Assessment[];
  /** The width of the unmounted columns before `mountedAssessments`. */
  skippedWidth: number;
  scrollX: Animated.Value;
  onScroll: ScrollViewProps['onScroll'];
}

/** Sizes the table, and virtualises its columns by the horizontal scroll offset. */
export function useTableLayout(assessments: Assessment[]): TableLayout {
  const viewportWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const scale = Math.min(Math.max(useFontScale(), 1), MAX_TABLE_FONT_SCALE);
  const columnWidth = Math.round(COLUMN_WIDTH * scale);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);

  // The native driver moves the names in the frame of the scroll, as it does a sticky header.
  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) =>
          setFirstVisibleIndex(Math.floor(nativeEvent.contentOffset.x / columnWidth)),
      }),
    [scrollX, columnWidth],
  );

  return useMemo(() => {
    const columnsWidth = assessments.length * columnWidth;
    const nameWidth = Math.max(Math.round(NAME_WIDTH * scale), viewportWidth - columnsWidth);
    const visibleCount = Math.ceil((viewportWidth - nameWidth) / columnWidth);
    const startIndex = Math.max(firstVisibleIndex - OVERSCAN_COLUMN_COUNT, 0);
    const endIndex = firstVisibleIndex + visibleCount + OVERSCAN_COLUMN_COUNT;
    return {
      tableWidth: nameWidth + columnsWidth,
      nameWidth,
      columnWidth,
      headerHeight: Math.round(HEADER_HEIGHT * scale),
      rowHeight: Math.round(ROW_HEIGHT * scale),
      mountedAssessments: assessments.slice(startIndex, endIndex),
      skippedWidth: startIndex * columnWidth,
      scrollX,
      onScroll,
    };
  }, [assessments, columnWidth, firstVisibleIndex, onScroll, scale, scrollX, viewportWidth]);
}
