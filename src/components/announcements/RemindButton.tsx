import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../ui/Button';
import { ReminderSheet, type Reminder } from './ReminderSheet';

type RemindButtonProps = Reminder &
  Partial<Pick<ButtonProps, 'label' | 'variant' | 'size' | 'className'>>;

export function RemindButton({
  courseId,
  students,
  milestoneTitles,
  ...buttonProps
}: RemindButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = students.length;

  return (
    <>
      <Button
        variant="tinted"
        icon={Bell}
        label={
          count > 1
            ? t('announcements.reminder.actionWithCount', { count })
            : t('announcements.reminder.action')
        }
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <ReminderSheet
        courseId={courseId}
        students={students}
        milestoneTitles={milestoneTitles}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
