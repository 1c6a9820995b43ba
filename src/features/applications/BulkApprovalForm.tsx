import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { approveApplications } from '@/queries/enrollments/enrollments.commands';
import type { BulkApprovalResult, StaffEnrollment } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

interface BulkApprovalFormProps {
  applications: StaffEnrollment[];
  onApproved(result: BulkApprovalResult): void;
}

export function BulkApprovalForm({
  applications,
  onApproved,
}: BulkApprovalFormProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const approval = useAsyncAction(() =>
    approveApplications(session, applications).then(onApproved),
  );

  function describeSeats({ id, seatsLeft }: StaffEnrollment['course']): string {
    const count = applications.filter(({ courseId }) => courseId === id).length;
    if (seatsLeft === 0) return t('people.bulkApproval.noneSeated', { count });
    return count > seatsLeft
      ? t('people.bulkApproval.someSeated', { seatsLeft, count })
      : t('people.bulkApproval.allSeated', { count });
  }

  return (
    <>
      <Text color="muted-foreground">{t('people.bulkApproval.description')}</Text>
      <ListGroup>
        {uniqBy(applications, ({ courseId }) => courseId).map(({ course }) => (
          <ListRow key={course.id} title={course.title} subtitle={describeSeats(course)} />
        ))}
      </ListGroup>
      <ErrorNotice error={approval.error} />
      <Button
        label={t('people.bulkApproval.confirm')}
        isLoading={approval.isPending}
        onPress={approval.run}
      />
    </>
  );
}
