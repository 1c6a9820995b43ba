import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { DRAW_DISTANCE, useScrollProps } from '@/components/layout/use-scroll-props';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useOpenResult } from '../hooks/use-open-result';
import type { SearchResults } from '../hooks/use-search-results';
import type { SearchEntry, SearchTarget } from '../search-index';
import { SearchResultRow } from './SearchResultRow';

export type SearchFilter = 'all' | SearchTarget['kind'];

interface SearchResultListProps {
  results: SearchResults;
  filter: SearchFilter;
}

/** Memoised, so that a keystroke renders only the search field until its results arrive. */
export const SearchResultList = memo(function SearchResultList({
  results,
  filter,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const openResult = useOpenResult();
  const listRef = useRef<FlashListRef<SearchEntry>>(null);
  const [scrolledPhrase, setScrolledPhrase] = useState<string>();
  const entries = results.entries.filter(
    ({ target }) => filter === 'all' || target.kind === filter,
  );
  const phrase = results.terms.join(' ');

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [phrase, filter]);

  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.key}
      // Each keystroke renders every mounted row again, so rows off the screen wait for a scroll.
      drawDistance={scrolledPhrase === phrase ? DRAW_DISTANCE : 0}
      onScrollBeginDrag={() => setScrolledPhrase(phrase)}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        entries.length > 0 ? (
          <Text aria-live="polite" variant="overline" color="muted-foreground" className="pb-4">
            {t('search.resultCount', { count: entries.length })}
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
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} itemCount={entries.length}>
          <SearchResultRow
            entry={item}
            terms={results.terms}
            onPress={() => openResult(item, results.terms)}
          />
        </ListGroupItem>
      )}
    />
  );
});
