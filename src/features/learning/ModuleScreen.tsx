import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useCourseContent } from '@/queries/courses/course-content';
import { ContentSkeleton } from './components/ContentSkeleton';
import { MaterialList } from './components/MaterialList';
import { MissingModuleState } from './components/MissingModuleState';
import { ModuleBar } from './components/ModuleBar';
import { ModuleHeader } from './components/ModuleHeader';
import { ModuleSummary } from './components/ModuleSummary';

type ModuleScreenProps = StaticScreenProps<{ courseId: string; moduleId: string }>;

export function ModuleScreen({ route }: ModuleScreenProps): ReactElement {
  const { t } = useTranslation();
  const { courseId, moduleId } = route.params;
  const query = useCourseContent(courseId);
  const module = query.data?.modules.find(({ id }) => id === moduleId);
  const isMissing = query.data !== undefined && !module;
  const { refetch } = query;

  // The dashboard can name a module that is newer than the saved content.
  useEffect(() => {
    if (isMissing) void refetch();
  }, [isMissing, refetch]);

  return (
    <Screen>
      {query.data ? <ModuleHeader content={query.data} moduleId={moduleId} /> : <ScreenHeader />}
      {/* The key resets the scroll position when another module opens. */}
      <ScreenScrollView key={moduleId} onRefresh={refetch}>
        <QueryState
          query={query}
          skeleton={<ContentSkeleton />}
          errorTitle={t('learning.moduleErrorTitle')}
        >
          {(content) => {
            if (!module)
              return query.isFetching ? (
                <ContentSkeleton />
              ) : (
                <MissingModuleState courseId={courseId} />
              );
            return (
              <>
                <ModuleSummary content={content} module={module} />
                <MaterialList content={content} module={module} />
              </>
            );
          }}
        </QueryState>
      </ScreenScrollView>
      {query.data && module && <ModuleBar content={query.data} module={module} />}
    </Screen>
  );
}
