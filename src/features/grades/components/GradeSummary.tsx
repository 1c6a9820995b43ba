import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradeTile } from '@/components/grades/GradeTile';
import { Text } from '@/components/ui/Text';
import type { AcademicRecord } from '@/services/generated/api';
import { GRADES } from '@server/features/grades/grades.rules';

/** How often the student has received each grade. A single grade needs no summary. */
export function GradeSummary({ records }: { records: AcademicRecord[] }): ReactElement | null {
  const { t } = useTranslation();
  if (records.length < 2) return null;
  const totals = GRADES.map((grade) => ({
    grade,
    count: records.filter((record) => record.grade === grade).length,
  })).filter(({ count }) => count > 0);

  return (
    <View className="flex-row flex-wrap gap-2">
      {totals.map(({ grade, count }) => (
        <View
          key={grade}
          accessible
          className="max-w-[50%] grow flex-row items-center gap-1 rounded-input border border-border bg-card p-1"
        >
          <GradeTile grade={grade} />
          <Text variant="subheading" className="grow text-center">
            {t('dashboard.allGrades.timesReceived', { count })}
          </Text>
        </View>
      ))}
    </View>
  );
}
