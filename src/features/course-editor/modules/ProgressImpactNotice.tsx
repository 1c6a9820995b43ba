import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { Course } from '@/services/generated/api';

export function ProgressImpactNotice({ course }: { course: Course }): ReactElement | null {
  const { t } = useTranslation();
  if (course.seatsTaken === 0) return null;
  const message = t('staff.module.progressImpact', { count: course.seatsTaken });
  return <Notice tone="warning" icon={Users} message={message} />;
}
