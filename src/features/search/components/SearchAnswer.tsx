import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Message } from '@/components/ui/Message';
import { SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import type { SearchIndex } from '../hooks/use-search-index';
import { useSearchResults } from '../hooks/use-search-results';
import { parseTerms } from '../text-matching';
import { SearchResultList, type SearchFilter } from './SearchResultList';

interface SearchAnswerProps {
  index: SearchIndex | undefined;
  queryStore: StoreApi<string>;
  filter: SearchFilter;
}

export function SearchAnswer({ index, queryStore, filter }: SearchAnswerProps): ReactElement {
  const { t } = useTranslation();
  const query = useStore(queryStore);
  const results = useSearchResults(index, query);
  if (results) return <SearchResultList results={results} filter={filter} />;

  return (
    <ScreenScrollView>
      {parseTerms(query).length > 0 ? (
        <SkeletonGroup>
          <SkeletonRows rowCount={4} />
        </SkeletonGroup>
      ) : (
        <Message
          icon={TextSearch}
          title={t('search.startTitle')}
          description={t('search.startDescription')}
          className="px-3 py-10"
        />
      )}
    </ScreenScrollView>
  );
}
