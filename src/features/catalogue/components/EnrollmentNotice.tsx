import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSeenRecords } from '@/hooks/use-seen-records';
import { formatDate } from '@/lib/dates';
import type { Enrollment } from '@/services/generated/api';

/** Explains the enrollment's status. Showing it marks the decision as seen. */
export function EnrollmentNotice({ enrollment }: { enrollment: Enrollment }): ReactElement | null {
  const { t } = useTranslation();
  const { markSeen } = useSeenRecords();
  const { status, appliedAt, rejectionMessage } = enrollment;

  useEffect(() => markSeen(enrollment), [enrollment, markSeen]);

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
