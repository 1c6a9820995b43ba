import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { NoteDraftNotices } from '@/components/notes/NoteDraftNotices';
import { Skeleton } from '@/components/ui/Skeleton';
import type { SavedQuery } from '@/queries/core/use-saved-query';

function MaterialSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-52 rounded-card" />
      <Skeleton className="h-7 w-3/4" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-2/5" />
    </>
  );
}

interface MaterialFallbackProps {
  query: SavedQuery<unknown>;
  materialId: string;
}

/** The screen without its material: the course is loading, failed to load, or no longer has it. */
export function MaterialFallback({ query, materialId }: MaterialFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <NoteDraftNotices isIncluded={({ material }) => material.id === materialId} />
        <QueryState
          // The saved course may be older than the material.
          query={query.isFetching ? { ...query, data: undefined } : query}
          skeleton={<MaterialSkeleton />}
          errorTitle={t('materials.loadError')}
        >
          {() => (
            <EmptyState
              icon={FileX}
              tone="neutral"
              title={t('materials.removedTitle')}
              description={t('materials.removedDescription')}
              action={{ label: t('materials.goBack'), onPress: navigation.goBack }}
            />
          )}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
