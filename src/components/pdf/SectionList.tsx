import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { PdfLocation, PdfOutline } from '@/device/pdf-protocol';
import { mergeClasses } from '@/lib/class-names';
import { ListCell } from '../layout/ListCell';
import { Text } from '../ui/Text';
import { appendPageLabel, describePageLabel } from './page-labels';

const INDENT_WIDTH = 16;
const MAX_INDENT_COUNT = 3;
/** The list opens with this many rows above the current section. */
const LEADING_ROW_COUNT = 4;

interface SectionListProps {
  outline: PdfOutline;
  currentIndex: number;
  onSelect(location: PdfLocation): void;
}

export function SectionList({ outline, currentIndex, onSelect }: SectionListProps): ReactElement {
  const { t } = useTranslation();
  const { sections, pageLabels } = outline;
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={sections}
      initialScrollIndex={Math.max(currentIndex - LEADING_ROW_COUNT, 0)}
      showsVerticalScrollIndicator={false}
      renderItem={({ item: { title, depth, location }, index }) => {
        const isCurrent = index === currentIndex;
        const { pageNumber } = location;
        const pageLabel = describePageLabel(pageLabels, pageNumber);
        return (
          <Pressable
            role="button"
            aria-label={appendPageLabel(
              t('pdf.contents.section', { title, pageNumber }),
              pageLabels,
              pageNumber,
            )}
            accessibilityState={{ selected: isCurrent }}
            onPress={() => onSelect(location)}
            className={mergeClasses(
              'min-h-12 flex-row items-center gap-3 rounded-thumbnail px-3.5 py-2.5 active:opacity-60',
              isCurrent && 'bg-primary-subtle',
            )}
          >
            <Text
              variant={depth === 0 ? 'label' : 'body'}
              color={isCurrent ? 'primary' : 'foreground'}
              numberOfLines={3}
              className="flex-1"
              style={{ marginLeft: Math.min(depth, MAX_INDENT_COUNT) * INDENT_WIDTH }}
            >
              {title}
            </Text>
            <View className="max-w-[40%] items-end">
              <Text
                variant="caption"
                color={isCurrent ? 'primary' : 'muted-foreground'}
                className="font-semibold"
              >
                {pageNumber}
              </Text>
              {pageLabel ? (
                <Text variant="caption" color="muted-foreground" numberOfLines={1}>
                  {pageLabel}
                </Text>
              ) : null}
            </View>
          </Pressable>
        );
      }}
    />
  );
}
