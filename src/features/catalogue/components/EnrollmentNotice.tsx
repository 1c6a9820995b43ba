import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { useMarkSubjectRead } from '@/queries/notifications/read-state';
import type { Enrollment } from '@/services/generated/api';

/** Explains the enrollment's status. Showing it marks the decision as read. */
export function EnrollmentNotice({ enrollment }: { enrollment: Enrollment }): ReactElement | null {
  const { t } = useTranslation();
  const { status, appliedAt, rejectionMessage } = enrollment;

  useMarkSubjectRead(enrollment.id);

  if (status === 'active' || status === 'completed') return null;
  return (
    <>
      <Notice
        tone={status === 'applied' ? 'primary' : 'neutral'}
        icon={Info}
        message={t(`catalogue.application.status.${status}`, { date: formatDate(appliedAt) })}
      />
      {rejectionMessage ? (
        <Card className="gap-1">
          <Text variant="caption" color="muted-foreground">
            {t('people.rejection.heading')}
          </Text>
          <Text selectable>{rejectionMessage}</Text>
        </Card>
      ) : null}
    </>
  );
}
