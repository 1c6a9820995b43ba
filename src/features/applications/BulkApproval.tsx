import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/hooks/use-toast';
import type { BulkApprovalResult, StaffEnrollment } from '@/services/generated/api';
import { MAX_BULK_APPROVAL_SIZE } from '@server/features/enrollments/enrollments.rules';
import { BulkApprovalForm } from './BulkApprovalForm';

export function BulkApproval({ applications }: { applications: StaffEnrollment[] }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'confirmation' | 'result' | null>(null);
  // A copy, so that the confirmation excludes an application that arrives while it is open.
  const [selection, setSelection] = useState<StaffEnrollment[]>([]);
  const [result, setResult] = useState<BulkApprovalResult>({ approvedIds: [], remainingIds: [] });
  const closeSheet = (): void => setOpenSheet(null);
  const describeApprovals = ({ approvedIds }: BulkApprovalResult): string =>
    t('people.bulkApproval.approved', { count: approvedIds.length });

  function openConfirmation(): void {
    setSelection(applications.slice(0, MAX_BULK_APPROVAL_SIZE));
    setOpenSheet('confirmation');
  }

  function showResult(newResult: BulkApprovalResult): void {
    const isComplete = newResult.remainingIds.length === 0;
    setResult(newResult);
    setOpenSheet(isComplete ? null : 'result');
    if (isComplete) showToast({ message: describeApprovals(newResult) });
  }

  return (
    <>
      {applications.length > 1 && (
        <Button
          variant="tinted"
          size="small"
          icon={CheckCheck}
          label={t('people.bulkApproval.action')}
          onPress={openConfirmation}
        />
      )}
      <Sheet
        isOpen={openSheet === 'confirmation'}
        onClose={closeSheet}
        title={t('people.bulkApproval.title', { count: selection.length })}
      >
        <BulkApprovalForm applications={selection} onApproved={showResult} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'result'}
        onClose={closeSheet}
        title={t('people.bulkApproval.remainingTitle')}
      >
        <Text color="muted-foreground">
          {describeApprovals(result)}{' '}
          {t('people.bulkApproval.remaining', { count: result.remainingIds.length })}
        </Text>
        <ListGroup>
          {selection.map(
            ({ id, student, course }) =>
              student &&
              result.remainingIds.includes(id) && (
                <ListRow
                  key={id}
                  title={student.fullName}
                  subtitle={course.title}
                  leading={<Avatar person={student} />}
                />
              ),
          )}
        </ListGroup>
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
