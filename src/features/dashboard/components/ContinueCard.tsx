import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describePosition } from '@/domain/describe-material';
import { countCompletedModules } from '@/domain/module-progress';
import { joinDetails } from '@/lib/join-details';
import type { Dashboard } from '@/services/generated/api';
import { selectContinueTarget } from '../dashboard-selectors';
import { HeroCard } from './HeroCard';

export function ContinueCard({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = selectContinueTarget(dashboard);
  if (!target) return null;

  const { module, material } = target;
  const { course, courseId, modules } = target.enrollment;
  if (material) {
    const { materialId } = material;
    return (
      <HeroCard
        course={course}
        overline={t('dashboard.continueLearning')}
        title={material.title}
        subtitle={joinDetails([
          t(`learning.materialKind.${material.type}`),
          describePosition(material, material.position),
        ])}
        onPress={() => navigation.navigate('Material', { courseId, materialId })}
      />
    );
  }

  const isStarted =
    countCompletedModules(modules) > 0 || dashboard.lastMaterialPosition?.courseId === courseId;
  return (
    <HeroCard
      course={course}
      overline={t(isStarted ? 'dashboard.continueLearning' : 'dashboard.startLearning')}
      title={module.title}
      subtitle={joinDetails([
        t('dashboard.moduleNumber', { number: modules.indexOf(module) + 1 }),
        course.title,
      ])}
      onPress={() => navigation.navigate('Module', { courseId, moduleId: module.id })}
    />
  );
}
