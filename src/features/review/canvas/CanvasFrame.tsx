import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getAspectRatio, isPdfItem } from '@/components/projects/displayed-work';
import { mergeClasses } from '@/lib/class-names';
import type { Submission } from '@/services/generated/api';
import { SHADOWS } from '@/theme/shadows';
import { useTheme } from '@/theme/ThemeProvider';
import type { ReviewState } from '../use-review-state';
import { ItemStrip } from './ItemStrip';

const LAYOUT_CLASSES = {
  vertical: {
    content: 'mx-[52px]',
    tools: 'left-1 top-2 flex-col',
    strip: 'bottom-0 right-1 top-2',
  },
  horizontal: {
    content: 'mb-[60px]',
    tools: 'bottom-2 left-3 flex-row',
    strip: 'bottom-2 left-[160px] right-3 flex-row justify-end',
  },
};

export interface CanvasProps {
  submission: Submission;
  state: ReviewState;
}

interface CanvasFrameProps extends CanvasProps {
  tools: ReactNode;
  /** The visible item. */
  children: ReactNode;
}

/** Puts the tools and thumbnails in the margins that the item leaves, so that they cover no marker. */
export function CanvasFrame({
  submission: { items },
  state,
  tools,
  children,
}: CanvasFrameProps): ReactElement {
  const { item } = state;
  const { isDark } = useTheme();
  const thumbhash = isPdfItem(item) ? null : item.thumbhash;
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isPortraitImage = !isPdfItem(item) && getAspectRatio(item) < 1;
  const isVertical = isPortraitImage || isKeyboardVisible || width > height;
  const classes = LAYOUT_CLASSES[isVertical ? 'vertical' : 'horizontal'];

  return (
    <View className="flex-1 overflow-hidden bg-muted">
      <View aria-hidden className="absolute inset-0" style={{ opacity: isDark ? 0.12 : 0.4 }}>
        <Image
          placeholder={thumbhash ? { thumbhash } : undefined}
          placeholderContentFit="fill"
          recyclingKey={item.id}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {/* A swipe or stroke that starts at the screen's edge is also the back gesture. */}
      <View className={mergeClasses('flex-1', !isPdfItem(item) && 'mx-5', classes.content)}>
        {children}
      </View>
      <View
        className={`absolute items-center rounded-full bg-card ${classes.tools}`}
        style={SHADOWS.control}
      >
        {tools}
      </View>
      {items.length > 1 && (
        <View className={`absolute ${classes.strip}`}>
          <ItemStrip items={items} state={state} isVertical={isVertical} />
        </View>
      )}
    </View>
  );
}
