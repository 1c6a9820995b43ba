import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { WorkImage } from '@/components/projects/WorkImage';
import { mergeClasses } from '@/lib/class-names';
import { joinDetails } from '@/lib/join-details';
import type { Submission } from '@/services/generated/api';

interface ItemSelectorProps {
  submission: Submission;
  selectedIndex: number;
  isHorizontal?: boolean;
  onSelect(index: number): void;
}

/** Thumbnails of a submission's items. A dot marks those that have comments. */
export function ItemSelector({
  submission: { items, comments },
  selectedIndex,
  isHorizontal,
  onSelect,
}: ItemSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  if (items.length < 2) return null;
  return (
    <ScrollView
      horizontal={isHorizontal}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <View
        role="radiogroup"
        aria-label={t('submissions.feedback.items')}
        className={mergeClasses('gap-2', isHorizontal && 'flex-row')}
      >
        {items.map((item, index) => {
          const count = comments.filter(({ itemId }) => itemId === item.id).length;
          return (
            <Pressable
              key={item.id}
              role="radio"
              aria-label={joinDetails([
                getWorkLabel(item, index),
                count > 0 && t('submissions.commentCount', { count }),
              ])}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              className={mergeClasses(
                'h-14 w-12 overflow-hidden rounded-xl border-2 border-border active:opacity-60',
                index === selectedIndex && 'border-primary',
              )}
            >
              <WorkImage item={item} />
              {count > 0 && (
                <View className="absolute right-0.5 top-0.5 h-3 w-3 rounded-full border-2 border-white bg-primary" />
              )}
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
