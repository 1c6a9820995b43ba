import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SearchAnswer } from './components/SearchAnswer';
import type { SearchFilter } from './components/SearchResultList';
import { useSearchIndex, type SearchIndex } from './hooks/use-search-index';

const FILTERS: SearchFilter[] = ['all', 'material', 'note', 'module'];

interface SearchLayoutProps {
  index: SearchIndex | undefined;
  filter: SearchFilter;
  children: ReactNode;
}

/** Holds the query, so that a keystroke renders neither `children` nor the index's queries. */
function SearchLayout({ index, filter, children }: SearchLayoutProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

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
      {children}
      <SearchAnswer index={index} query={query} filter={filter} />
    </Screen>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<SearchFilter>('all');
  const { index, pdfTexts } = useSearchIndex();

  return (
    <SearchLayout index={index} filter={filter}>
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
    </SearchLayout>
  );
}
