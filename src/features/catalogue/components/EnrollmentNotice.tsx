import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useSeenRecords } from '@/hooks/use-seen-records';
import { formatDate } from '@/lib/dates';
import type { Enrollment } from '@/services/generated/api';

/** Explains the enrollment's status. Showing it marks the decision as seen. */
export function EnrollmentNotice({ enrollment }: { enrollment: Enrollment }): ReactElement | null {
  const { t } = useTranslation();
  const { markSeen } = useSeenRecords();
  const { status, appliedAt } = enrollment;

  useEffect(() => markSeen(enrollment), [enrollment, markSeen]);

  if (status === 'active' || status === 'completed') return null;
  return (
    <Notice
      tone={status === 'applied' ? 'primary' : 'neutral'}
      icon={Info}
      message={t(`catalogue.application.status.${status}`, { date: formatDate(appliedAt) })}
    />
  );
}
