import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';

export function MissingStudentState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={UserRoundX}
      title={t('roster.student.missingTitle')}
      description={t('roster.student.missingDescription')}
    />
  );
}
