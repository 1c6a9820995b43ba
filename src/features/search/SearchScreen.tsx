import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SearchAnswer } from './components/SearchAnswer';
import type { SearchFilter } from './components/SearchResultList';
import { useSearchIndex } from './hooks/use-search-index';

const FILTERS: SearchFilter[] = ['all', 'material', 'note', 'module'];

function QueryField({ queryStore }: { queryStore: StoreApi<string> }): ReactElement {
  const { t } = useTranslation();
  const query = useStore(queryStore);
  return (
    <SearchField
      autoFocus
      placeholder={t('search.placeholder')}
      value={query}
      onChangeText={queryStore.setState}
    />
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  // A store, so that a keystroke renders only the field and the answer.
  const [queryStore] = useState(() => createStore(() => ''));
  const [filter, setFilter] = useState<SearchFilter>('all');
  const { index, fileTexts } = useSearchIndex();

  return (
    <Screen>
      <ScreenHeader>
        <QueryField queryStore={queryStore} />
      </ScreenHeader>
      <View className="gap-3 px-5 pb-3">
        <ChipGroup
          label={t('search.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`search.filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        {fileTexts.missingCount > 0 && (
          <Notice
            tone="warning"
            icon={CloudOff}
            message={t(
              fileTexts.hasMissingCaptions ? 'search.missingMaterials' : 'search.missingPdfs',
              { count: fileTexts.missingCount },
            )}
            detail={t('common.retry')}
            onPress={fileTexts.fetchMissingTexts}
          />
        )}
      </View>
      <SearchAnswer index={index} queryStore={queryStore} filter={filter} />
    </Screen>
  );
}
