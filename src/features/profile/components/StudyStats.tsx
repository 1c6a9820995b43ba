import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '@/components/ui/StatTiles';
import { countCompletedModules } from '@/domain/module-progress';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { useProjects } from '@/queries/projects/projects';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';

export function StudyStats(): ReactElement | null {
  const { t } = useTranslation();
  const dashboard = useDashboard().data;
  const projects = useProjects().data;
  if (!dashboard) return null;

  const enrollments = dashboard.enrollments.filter(({ status }) => hasCourseAccess(status));
  const completedCount = countCompletedModules(enrollments.flatMap(({ modules }) => modules));
  const stats = [
    { label: t('profile.stats.courses'), value: String(enrollments.length) },
    {
      label: t('profile.stats.modules'),
      value: t('profile.stats.completedModules', { count: completedCount }),
    },
    { label: t('profile.stats.projects'), value: String(projects?.length ?? '–') },
  ];
  return <StatTiles stats={stats} />;
}
