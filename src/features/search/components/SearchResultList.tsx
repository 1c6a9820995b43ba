import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { useScrollProps } from '@/components/layout/use-scroll-props';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { useOpenResult } from '../hooks/use-open-result';
import type { SearchResults } from '../hooks/use-search-results';
import type { SearchEntry, SearchTarget } from '../search-index';
import { SearchResultRow } from './SearchResultRow';

const ROWS_PER_SCREEN = 5;
const MOUNTED_SCREEN_COUNT = 3;

export type SearchFilter = 'all' | Exclude<SearchTarget['kind'], 'question'>;

interface SearchResultListProps {
  results: SearchResults;
  filter: SearchFilter;
}

/** Adjacent results in one material share a card and its heading. */
function hasSameMaterial({ target }: SearchEntry, other: SearchEntry | undefined): boolean {
  return (
    target.kind === 'material' &&
    other?.target.kind === 'material' &&
    other.target.material.id === target.material.id
  );
}

/** Shows the previous row until React has rendered the new one, which a keystroke can interrupt. */
function DeferredRow({ children }: { children: ReactElement }): ReactElement {
  return useDeferredValue(children);
}

/**
 * Memoised, so that a keystroke renders only the search field until its results arrive. It is not
 * a FlashList, which lays out every entry and measures its rows before it shows new data.
 */
export const SearchResultList = memo(function SearchResultList({
  results,
  filter,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const openResult = useOpenResult();
  const listRef = useRef<FlatList<SearchEntry>>(null);
  const entries = results.entries.filter(
    ({ target }) => filter === 'all' || target.kind === filter,
  );
  const phrase = results.terms.join(' ');

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [phrase, filter],
  );

  return (
    <FlatList
      {...scrollProps}
      ref={listRef}
      data={entries}
      // A row holds no state, so new results update the mounted rows instead of replacing them.
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={ROWS_PER_SCREEN}
      maxToRenderPerBatch={ROWS_PER_SCREEN}
      windowSize={MOUNTED_SCREEN_COUNT}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={
        entries.length > 0 ? (
          <Text aria-live="polite" variant="overline" color="muted-foreground" className="pb-4">
            {t(results.isComplete ? 'search.resultCount' : 'search.partialResultCount', {
              count: entries.length,
            })}
          </Text>
        ) : (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('search.noMatchTitle')}
            description={t(
              results.entries.length > 0 ? 'search.noMatchInFilter' : 'search.noMatchDescription',
            )}
          />
        )
      }
      renderItem={({ item, index }) => {
        const isFirst = !hasSameMaterial(item, entries[index - 1]);
        const isLast = !hasSameMaterial(item, entries[index + 1]);
        const row = (
          <View
            className={mergeClasses(
              'overflow-hidden border-x border-t border-border bg-card',
              isFirst && 'rounded-t-card',
              isLast && 'mb-3 rounded-b-card border-b',
            )}
          >
            <SearchResultRow
              entry={item}
              terms={results.terms}
              hasHeading={isFirst}
              onPress={() => openResult(item, results.query)}
            />
          </View>
        );
        return index < ROWS_PER_SCREEN ? row : <DeferredRow>{row}</DeferredRow>;
      }}
    />
  );
});
