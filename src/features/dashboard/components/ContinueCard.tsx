import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/lib/join-details';
import { countCompletedModules } from '@/lib/module-progress';
import type { Dashboard } from '@/services/generated/api';
import { selectNextModule } from '../dashboard-selectors';
import { HeroCard } from './HeroCard';

export function ContinueCard({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = selectNextModule(dashboard);
  if (!target) return null;

  const { module } = target;
  const { course, modules } = target.enrollment;
  const isStarted = countCompletedModules(modules) > 0;
  return (
    <HeroCard
      course={course}
      overline={t(isStarted ? 'dashboard.continueLearning' : 'dashboard.startLearning')}
      title={module.title}
      subtitle={joinDetails([
        t('dashboard.moduleNumber', { number: modules.indexOf(module) + 1 }),
        course.title,
      ])}
      onPress={() => navigation.navigate('Module', { courseId: course.id, moduleId: module.id })}
    />
  );
}
