import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import type { DashboardEnrollment } from '@/services/generated/api';
import { EnrollmentCard } from './EnrollmentCard';

interface EnrollmentSectionProps {
  title: string;
  enrollments: DashboardEnrollment[];
}

/** Active enrollments are tiles in pairs. Any other, and one without a pair, is a row. */
export function EnrollmentSection({
  title,
  enrollments,
}: EnrollmentSectionProps): ReactElement | null {
  const isNarrowWindow = useIsNarrowWindow();
  if (enrollments.length === 0) return null;

  const activeCount = enrollments.filter(({ status }) => status === 'active').length;
  const tileCount = isNarrowWindow ? 0 : activeCount - (activeCount % 2);
  return (
    <>
      <SectionHeader title={title} />
      <View className="flex-row flex-wrap gap-3">
        {enrollments.map((enrollment, index) => (
          <View key={enrollment.id} className={index < tileCount ? 'w-2/5 grow' : 'w-full'}>
            <EnrollmentCard enrollment={enrollment} isTile={index < tileCount} />
          </View>
        ))}
      </View>
    </>
  );
}
