import CloudOff from 'lucide-react-native/icons/cloud-off';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import { SearchResultList, type SearchFilter } from './components/SearchResultList';
import { useSearch } from './hooks/use-search';
import { parseTerms } from './text-matching';

const FILTERS: SearchFilter[] = ['all', 'material', 'note', 'module'];

function SearchPlaceholder({ hasTerms }: { hasTerms: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      {hasTerms ? (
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

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  const { results, pdfTexts } = useSearch(query);

  return (
    <Screen>
      <ScreenHeader>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      <View className="gap-3 px-5 pb-3">
        <ChipGroup
          label={t('search.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`search.filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        {pdfTexts.missingCount > 0 && (
          <Notice
            tone="warning"
            icon={CloudOff}
            message={t('search.missingPdfs', { count: pdfTexts.missingCount })}
            detail={t('common.retry')}
            onPress={pdfTexts.fetchMissingTexts}
          />
        )}
      </View>
      {results ? (
        <SearchResultList results={results} filter={filter} />
      ) : (
        <SearchPlaceholder hasTerms={parseTerms(query).length > 0} />
      )}
    </Screen>
  );
}
