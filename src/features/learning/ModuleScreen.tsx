import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useCourseContent } from '@/queries/course-content';
import { ContentSkeleton } from './components/ContentSkeleton';
import { MaterialList } from './components/MaterialList';
import { ModuleBar } from './components/ModuleBar';
import { ModuleHeader } from './components/ModuleHeader';
import { ModuleSummary } from './components/ModuleSummary';
import { RemovedModuleState } from './components/RemovedModuleState';

type ModuleScreenProps = StaticScreenProps<{ courseId: string; moduleId: string }>;

export function ModuleScreen({ route }: ModuleScreenProps): ReactElement {
  const { t } = useTranslation();
  const { courseId, moduleId } = route.params;
  const query = useCourseContent(courseId);
  const module = query.data?.modules.find(({ id }) => id === moduleId);

  return (
    <Screen>
      {query.data ? <ModuleHeader content={query.data} moduleId={moduleId} /> : <ScreenHeader />}
      {/* The key resets the scroll position when another module opens. */}
      <ScreenScrollView key={moduleId} onRefresh={query.refetch}>
        <QueryState
          query={query}
          skeleton={<ContentSkeleton />}
          errorTitle={t('learning.moduleErrorTitle')}
        >
          {(content) =>
            module ? (
              <>
                <ModuleSummary content={content} module={module} />
                <MaterialList module={module} />
              </>
            ) : (
              <RemovedModuleState courseId={courseId} />
            )
          }
        </QueryState>
      </ScreenScrollView>
      {query.data && module && <ModuleBar content={query.data} module={module} />}
    </Screen>
  );
}
