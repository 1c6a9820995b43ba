import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { ContactLinks } from '@/components/students/ContactLinks';
import { StatTiles } from '@/components/ui/StatTiles';
import { Text } from '@/components/ui/Text';
import type { StudentProps } from './student-props';

export function StudentSummary({ entry, report }: StudentProps): ReactElement {
  const { t } = useTranslation();
  const requiredMilestones = report?.milestones.filter((item) => item.requiresSubmission) ?? [];
  const submittedCount = requiredMilestones.filter(({ submission }) => submission).length;
  const overdueCount = entry.overdueMilestoneTitles.length;
  const formatFraction = (numerator: number, denominator: number): string =>
    t('roster.student.fraction', { numerator, denominator });

  const progressStat = {
    label: t('roster.student.modules'),
    value: report
      ? formatFraction(report.completedModuleCount, report.moduleCount)
      : t('common.percent', { percent: entry.progressPct }),
  };
  const submissionStat = {
    label: t('roster.student.submitted'),
    value: formatFraction(submittedCount, requiredMilestones.length),
  };

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar person={entry.student} size={64} />
        <View className="flex-1 pt-2">
          <Text role="heading" variant="heading" className="-mb-1.5 px-1">
            {entry.student.fullName}
          </Text>
          <ContactLinks student={entry.student} />
        </View>
      </View>
      <StatTiles
        stats={[
          progressStat,
          ...(requiredMilestones.length > 0 ? [submissionStat] : []),
          {
            label: t('roster.student.overdue'),
            value: String(overdueCount),
            color: overdueCount > 0 ? 'danger' : undefined,
          },
        ]}
      />
    </>
  );
}
