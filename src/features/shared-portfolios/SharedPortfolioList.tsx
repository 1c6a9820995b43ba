import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { getPagingProps } from '@/components/layout/paging-props';
import { QueryList } from '@/components/layout/QueryList';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useSharedPortfolios } from './queries/shared-portfolios';
import { SharedPortfolioCard } from './SharedPortfolioCard';

export function SharedPortfolioList(): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const query = useSharedPortfolios(searchText);
  const emptyKind = searchText ? 'noMatch' : 'empty';
  const isSearchable = typedText !== '' || searchText !== '' || query.data?.length !== 0;

  return (
    <QueryList
      query={query}
      errorTitle={t('portfolio.shared.listErrorTitle')}
      header={
        isSearchable && (
          <SearchField
            placeholder={t('portfolio.shared.search')}
            value={typedText}
            onChangeText={setTypedText}
          />
        )
      }
      skeleton={
        <>
          <Skeleton className="h-52 rounded-card" />
          <Skeleton className="h-52 rounded-card" />
        </>
      }
      emptyState={
        <EmptyState
          icon={searchText ? SearchX : BookOpen}
          tone={searchText ? 'neutral' : 'primary'}
          title={t(`portfolio.shared.${emptyKind}Title`)}
          description={t(`portfolio.shared.${emptyKind}Description`)}
        />
      }
      keyExtractor={(portfolio) => portfolio.id}
      renderItem={({ item }) => (
        <View className="pb-4">
          <SharedPortfolioCard portfolio={item} />
        </View>
      )}
      {...getPagingProps(query)}
    />
  );
}
