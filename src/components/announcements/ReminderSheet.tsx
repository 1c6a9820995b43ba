import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useDraftForm } from '@/hooks/use-draft-form';
import { DraftNotice } from '../forms/DraftNotice';
import { FormTextField } from '../forms/FormTextField';
import { useFormSubmit } from '../forms/use-form-submit';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { getAnnouncementFieldProps } from './announcement-field-props';
import { useSendAnnouncement } from './use-send-announcement';

export interface Reminder {
  courseId: string;
  students: { enrollmentId: string; fullName: string }[];
  /** Named in the prefilled text. */
  milestoneTitles?: string[];
}

function formatReminder(milestoneTitles: string[]): string {
  if (milestoneTitles.length === 0) return t('announcements.reminder.general');
  const titles = milestoneTitles.map((title) => `“${title}”`).join(', ');
  return t('announcements.reminder.body', { count: milestoneTitles.length, titles });
}

function ReminderForm({
  courseId,
  students,
  milestoneTitles = [],
  onClose,
}: Reminder & { onClose(): void }): ReactElement {
  const sendAnnouncement = useSendAnnouncement(courseId);
  const enrollmentIds = students.map(({ enrollmentId }) => enrollmentId);
  // Text that was written for one student must not be restored for another.
  const { form, restoredDraft, clearDraft } = useDraftForm(
    `reminder-${enrollmentIds.length === 1 ? enrollmentIds[0] : courseId}`,
    { body: formatReminder(milestoneTitles) },
    { prefilledFields: ['body'] },
  );
  const sendAction = useFormSubmit(form, async ({ body }) => {
    if (!(await sendAnnouncement(body, enrollmentIds))) return;
    onClose();
    await clearDraft();
  });

  return (
    <>
      {students.length > 1 && (
        <Text color="muted-foreground" numberOfLines={3} className="-mt-2">
          {students.map(({ fullName }) => fullName).join(', ')}
        </Text>
      )}
      <DraftNotice draft={restoredDraft} />
      <FormTextField
        {...getAnnouncementFieldProps()}
        control={form.control}
        hint={students.length > 1 ? t('announcements.chosenHint') : undefined}
      />
      <Button
        label={t('announcements.sendToStudents', { count: students.length })}
        isDisabled={students.length === 0}
        onPress={sendAction.run}
      />
    </>
  );
}

/** A prefilled announcement to `students`. */
export function ReminderSheet({
  isOpen,
  ...props
}: Reminder & { isOpen: boolean; onClose(): void }): ReactElement {
  const { students, onClose } = props;
  const title = t('announcements.reminder.title', {
    count: students.length,
    name: students[0]?.fullName ?? '',
  });
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <ReminderForm {...props} />
    </Sheet>
  );
}
