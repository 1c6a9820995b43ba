import { t } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { formatDeadline } from '@/components/milestones/deadline';
import type { DueDateTime, MaterialChange, Notification } from '@/services/generated/api';
import { MATERIAL_CHANGE_TYPES } from '@server/features/notifications/notifications.rules';
import { calculateDeadline } from '@server/features/submissions/submissions.rules';
import type { NotificationSummary } from './notification-summary';

type SummaryParts = Required<NotificationSummary>['parts'];

const DEADLINE_STYLE = { icon: CalendarClock, tone: 'warning' } as const;
const MATERIAL_CHANGE_STYLES = {
  added: { icon: FilePlus, tone: 'primary' },
  replaced: { icon: RefreshCw, tone: 'interior' },
  removed: { icon: FileX, tone: 'neutral' },
} as const;

/** "2 materials added, 1 replaced" */
function formatChangeCounts(changes: MaterialChange[]): string {
  return MATERIAL_CHANGE_TYPES.map((type) => ({
    type,
    count: changes.filter((change) => change.type === type).length,
  }))
    .filter(({ count }) => count > 0)
    .map(({ type, count }, index) => {
      const amount = index === 0 ? t('learning.materialCount', { count }) : String(count);
      return t(`notifications.material.title.${type}`, { amount });
    })
    .join(', ');
}

export function describeMaterialChanges({
  courseId,
  materialChanges,
}: Notification): NotificationSummary {
  const parts: SummaryParts = materialChanges.map(({ materialId, title, type }) => ({
    ...MATERIAL_CHANGE_STYLES[type],
    id: materialId,
    title,
    detail: t(`notifications.material.change.${type}`),
    ...(type !== 'removed' && {
      openSubject: (navigation) => navigation.navigate('Material', { courseId, materialId }),
    }),
  }));
  return {
    icon: FileText,
    tone: 'fashion',
    title: formatChangeCounts(materialChanges),
    detail: materialChanges.map(({ title }) => title).join(', '),
    parts,
  };
}

function formatDueDateTime({ dueDate, dueTime, timeZone }: DueDateTime): string {
  const deadline = timeZone && calculateDeadline(dueDate, dueTime, timeZone).toISOString();
  return formatDeadline({ dueDate, deadline });
}

export function describeDeadlineChanges({
  courseId,
  deadlineChanges,
}: Notification): NotificationSummary {
  const parts: SummaryParts = deadlineChanges.map(({ milestoneId, title, oldValue, newValue }) => ({
    ...DEADLINE_STYLE,
    id: milestoneId,
    title,
    detail: t('notifications.deadline.change', {
      newDate: formatDueDateTime(newValue),
      oldDate: formatDueDateTime(oldValue),
    }),
    openSubject: (navigation) => navigation.navigate('Milestone', { courseId, milestoneId }),
  }));
  const titles = parts.map(({ title }) => title).join(', ');
  return {
    ...DEADLINE_STYLE,
    title: t('notifications.deadline.title', { count: parts.length, title: titles }),
    detail: parts.length === 1 ? parts[0]?.detail : titles,
    parts,
  };
}
