import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useToast } from '@/hooks/use-toast';
import { getToday } from '@/lib/dates';
import { shareResponse } from '@/offline/files/save-response';
import { sendCourseEdits } from '@/queries/courses/send-course-edits';
import type { Course } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { formatExportName } from '@server/features/roster/roster.rules';

export function RosterExportButton({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const showError = useErrorToast();
  const { id } = course;

  const exportAction = useAsyncAction(async () => {
    try {
      if (!(await sendCourseEdits(session, id))) {
        showToast({ message: t('roster.students.exportBlocked') });
        return;
      }
      await shareResponse(session, {
        apiPath: `/courses/${id}/roster/export?today=${getToday()}`,
        title: formatExportName(course),
        extension: 'csv',
      });
    } catch (error) {
      showError(error);
    }
  });

  return (
    <IconButton
      icon={FileDown}
      label={t('roster.students.export')}
      isLoading={exportAction.isPending}
      onPress={exportAction.run}
    />
  );
}
