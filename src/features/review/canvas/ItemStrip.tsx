import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { WorkImage } from '@/components/projects/WorkImage';
import { mergeClasses } from '@/lib/class-names';
import { useSavedFile } from '@/queries/files/files';
import type { SubmissionItem } from '@/services/generated/api';
import type { ReviewState } from '../use-review-state';

const THUMBNAIL_SIZE = 44;

interface ItemStripProps {
  items: SubmissionItem[];
  state: ReviewState;
  isVertical: boolean;
}

/** Thumbnails that choose the visible item. Disabled while a comment is being written. */
export function ItemStrip({ items, state, isVertical }: ItemStripProps): ReactElement {
  const { t } = useTranslation();
  const { itemIndex, showItem, draft } = state;
  // On a slow connection, 20 thumbnails would delay the item that opens first.
  const [fileKey] = useState(state.item.fileKey);
  const { isPending } = useSavedFile({ fileKey, variant: 'original' });
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const offset = Math.max(itemIndex - 1.5, 0) * THUMBNAIL_SIZE;
    scrollViewRef.current?.scrollTo(isVertical ? { y: offset } : { x: offset });
  }, [itemIndex, isVertical]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      className="grow-0"
    >
      <View
        role="radiogroup"
        aria-label={t('review.items')}
        className={isVertical ? 'flex-col' : 'flex-row'}
      >
        {items.map((item, index) => (
          <Pressable
            key={item.id}
            role="radio"
            aria-label={getWorkLabel(item, index)}
            aria-checked={index === itemIndex}
            disabled={draft.isOpen}
            onPress={() => showItem(index)}
            className={mergeClasses(
              'h-11 w-11 rounded-[14px] border-2 active:opacity-60',
              index === itemIndex ? 'border-primary' : 'border-transparent',
              index !== itemIndex && draft.isOpen && 'opacity-40',
            )}
          >
            <View className="flex-1 overflow-hidden rounded-[12px] border-2 border-card bg-muted">
              {!isPending && <WorkImage item={item} />}
            </View>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
