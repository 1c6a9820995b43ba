import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import type { Assessment } from '@server/features/grades/assessments.rules';
import { CELL_SYMBOLS } from './cell-symbols';

/** Names only the symbols that the columns of `assessments` can show. */
export function Legend({ assessments }: { assessments: Assessment[] }): ReactElement | null {
  const { t } = useTranslation();
  const milestones = assessments.flatMap(({ milestone }) => milestone ?? []);
  if (milestones.length === 0) return null;
  const statuses = milestones.some(({ requiresSubmission }) => requiresSubmission)
    ? (['unreturned', 'overdue', 'returned'] as const)
    : (['overdue'] as const);

  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {statuses.map((status) => (
        <Badge
          key={status}
          {...CELL_SYMBOLS[status]}
          label={t(`roster.gradebook.cells.${status}`)}
        />
      ))}
    </View>
  );
}
