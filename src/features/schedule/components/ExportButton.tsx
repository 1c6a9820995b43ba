import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useToast } from '@/hooks/use-toast';
import { shareFile } from '@/offline/files/share-file';
import { useSession } from '@/session/session-context';
import { formatCalendar } from '../format-calendar';
import { createCalendarEvent, type ScheduleEntry } from '../schedule-entries';

export function ExportButton({ entries }: { entries: ScheduleEntry[] }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const showToast = useToast();

  async function exportEntries(): Promise<void> {
    const { calendar } = session.device;
    if (await calendar.requestPermission()) {
      await calendar.replaceEvents(entries.map(createCalendarEvent));
      showToast({ message: t('schedule.calendarUpdated', { count: entries.length }) });
      return;
    }
    showToast({ message: t('schedule.calendarDenied') });
    await shareFile(session, {
      title: t('schedule.calendarName'),
      extension: 'ics',
      source: { content: formatCalendar(entries, new Date()) },
    });
  }

  const calendarExport = useAsyncAction(() => exportEntries().catch(showError));

  return (
    <IconButton
      icon={CalendarPlus}
      label={t('schedule.exportCalendar')}
      isLoading={calendarExport.isPending}
      onPress={calendarExport.run}
    />
  );
}
