import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import type { CatalogueQuery } from '@/queries/courses/catalogue';

interface CatalogueEmptyStateProps {
  catalogue: CatalogueQuery;
  onClearFilter(): void;
}

export function CatalogueEmptyState({
  catalogue,
  onClearFilter,
}: CatalogueEmptyStateProps): ReactElement {
  const { t } = useTranslation();

  if (catalogue.hasPublishedCourses) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('catalogue.noMatchTitle')}
        description={t('catalogue.noMatchDescription')}
        action={{ variant: 'tinted', label: t('catalogue.showAll'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<ArtworkFan set="courses" />}
      title={t('catalogue.emptyTitle')}
      description={t('catalogue.emptyDescription')}
      action={{
        variant: 'tinted',
        icon: RefreshCw,
        label: t('catalogue.checkAgain'),
        isLoading: catalogue.isFetching,
        onPress: catalogue.refetch,
      }}
    />
  );
}
