import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { SavedQuery } from '@/queries/use-saved-query';
import type { CourseContent } from '@/services/generated/api';

/** Replaces an editor while its course loads, or when its record has been deleted. */
export function EditorFallback({ query }: { query: SavedQuery<CourseContent> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('staff.editor.title')} />
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryState
          query={query}
          skeleton={<SkeletonRows rowCount={4} />}
          errorTitle={t('learning.courseErrorTitle')}
        >
          {() => (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('staff.form.missingTitle')}
              description={t('staff.form.missingDescription')}
            />
          )}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
