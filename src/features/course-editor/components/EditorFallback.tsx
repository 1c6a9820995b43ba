import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsavedText } from '@/components/forms/UnsavedText';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { getErrorCode } from '@/lib/app-error';
import type { SavedQuery } from '@/queries/core/use-saved-query';

interface EditorFallbackProps {
  query: SavedQuery<unknown>;
  draftId?: string;
}

/** Replaces an editor while its course loads, or when its record has been deleted. */
export function EditorFallback({ query, draftId }: EditorFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isDeleted = query.data !== undefined || getErrorCode(query.error) === 'not_found';
  return (
    <Screen>
      <ScreenHeader title={t('staff.editor.title')} />
      <ScreenScrollView onRefresh={query.refetch}>
        {isDeleted ? (
          <>
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('staff.form.missingTitle')}
              description={t('staff.form.missingDescription')}
            />
            {draftId && <UnsavedText draftId={draftId} />}
          </>
        ) : (
          <QueryState
            query={query}
            skeleton={<SkeletonRows rowCount={4} />}
            errorTitle={t('learning.courseErrorTitle')}
          >
            {() => null}
          </QueryState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
