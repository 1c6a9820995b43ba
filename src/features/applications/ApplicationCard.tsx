import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactLinks } from '@/components/students/ContactLinks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import type { Decision } from '@server/features/enrollments/enrollments.rules';
import { ApplicantSummary, type ApplicationProps } from './ApplicantSummary';
import { DecisionNotice } from './DecisionNotice';
import { RejectionForm } from './RejectionForm';
import { SeatLimitForm } from './SeatLimitForm';
import { useDecision } from './use-decision';

export function ApplicationCard({ application, student }: ApplicationProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'reject' | 'seats' | null>(null);
  const name = student.fullName;
  const request = useDecision(application, name);
  const closeSheet = (): void => setOpenSheet(null);

  function submitDecision(decision: Decision, message?: string): void {
    closeSheet();
    void request.submitDecision({ action: decision, message });
  }

  return (
    <Card className="gap-1">
      <ApplicantSummary application={application} student={student} />
      <ContactLinks student={student} />
      <View className="gap-3">
        <DecisionNotice
          request={request}
          seatsLeft={application.course.seatsLeft}
          onEditSeats={() => setOpenSheet('seats')}
        />
        {!request.closedReason && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="outline"
              size="small"
              className="min-w-[45%] grow"
              label={t('roster.applications.reject')}
              accessibilityLabel={t('roster.applications.rejectLabel', { name })}
              isLoading={request.pendingDecision === 'reject'}
              isDisabled={request.pendingDecision === 'approve'}
              onPress={() => setOpenSheet('reject')}
            />
            <Button
              size="small"
              className="min-w-[45%] grow"
              label={t('roster.applications.approve')}
              accessibilityLabel={t('roster.applications.approveLabel', { name })}
              isLoading={request.pendingDecision === 'approve'}
              isDisabled={request.pendingDecision === 'reject'}
              onPress={() => submitDecision('approve')}
            />
          </View>
        )}
      </View>
      <Sheet
        isOpen={openSheet === 'reject'}
        onClose={closeSheet}
        title={t('roster.applications.rejectTitle')}
      >
        <RejectionForm
          application={application}
          student={student}
          onSubmit={(message) => submitDecision('reject', message)}
        />
      </Sheet>
      <Sheet isOpen={openSheet === 'seats'} onClose={closeSheet} title={t('roster.seats.edit')}>
        <SeatLimitForm course={application.course} onSaved={() => submitDecision('approve')} />
      </Sheet>
    </Card>
  );
}
