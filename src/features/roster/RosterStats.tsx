import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '@/components/ui/StatTiles';
import type { RosterSummary } from '@/services/generated/api';

export function RosterStats({ summary }: { summary: RosterSummary }): ReactElement {
  const { t } = useTranslation();
  const { studentCount, averageProgressPct: percent, behindCount } = summary;
  return (
    <StatTiles
      stats={[
        { label: t('roster.students.studentCount'), value: String(studentCount) },
        {
          label: t('roster.students.progress'),
          value: t('roster.students.averageProgress', { percent }),
        },
        {
          label: t('roster.students.behindCount'),
          value: String(behindCount),
          color: behindCount > 0 ? 'danger' : undefined,
        },
      ]}
    />
  );
}
