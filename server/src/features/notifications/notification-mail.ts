import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { MailContent, MailEntry } from '../../mail/render-mail.ts';
import type { NotificationType } from './notifications.rules.ts';
import type { DeadlineChange, DueDateTime, Notification } from './notifications.schemas.ts';

const MAX_ENTRY_COUNT = 20;

/** Returns null if the subject no longer exists. No entry states a grade or quotes a remark. */
type EntryBuilder = (notification: Notification) => Omit<MailEntry, 'caption'> | null;

function formatDueDateTime({ dueDate, dueTime, timeZone }: DueDateTime): string {
  const date = format(parseISO(dueDate), 'EEEE d MMMM yyyy');
  return dueTime ? `${date} at ${dueTime} (${timeZone})` : date;
}

function formatDeadlineChange({ title, oldValue, newValue }: DeadlineChange): string {
  return `${title} is now due on ${formatDueDateTime(newValue)}. It was ${formatDueDateTime(oldValue)}.`;
}

const ENTRY_BUILDERS: Partial<Record<NotificationType, EntryBuilder>> = {
  announcement: ({ announcement, actorName }) =>
    announcement && {
      title: `${announcement.version > 1 ? 'A correction' : 'An announcement'} from ${actorName ?? 'a tutor'}`,
      paragraphs: announcement.body.split(/[\r\n]+/),
    },
  deadlines_moved: ({ deadlineChanges }) => ({
    title:
      deadlineChanges.length === 1
        ? 'A deadline moved'
        : `${deadlineChanges.length} deadlines moved`,
    paragraphs: deadlineChanges.map(formatDeadlineChange),
  }),
  feedback: ({ submission }) => submission && { title: `Feedback on ${submission.milestoneTitle}` },
  feedback_changed: ({ submission }) =>
    submission && { title: `Your feedback on ${submission.milestoneTitle} changed` },
  grade_corrected: ({ academicRecord }) =>
    academicRecord && { title: `Your grade for ${academicRecord.label} was corrected` },
  grade_recorded: ({ academicRecord }) =>
    academicRecord && { title: `New grade for ${academicRecord.label}` },
  question_reply: ({ question, actorName }) =>
    question && { title: `${actorName ?? 'A tutor'} replied about ${question.materialTitle}` },
  remarks_changed: ({ academicRecord }) =>
    academicRecord && { title: `New remarks on ${academicRecord.label}` },
  submission_reply: ({ submission, actorName }) =>
    submission && { title: `${actorName ?? 'A tutor'} replied on ${submission.milestoneTitle}` },
};

function buildEntries(notifications: Notification[]): MailEntry[] {
  return notifications.flatMap((notification) => {
    const entry = ENTRY_BUILDERS[notification.type]?.(notification);
    return entry ? { ...entry, caption: notification.courseTitle } : [];
  });
}

/** Returns null if none of `notifications` has anything to report. */
export function buildNotificationMail(
  notifications: Notification[],
  unsubscribeUrl: string,
): MailContent | null {
  const entries = buildEntries(notifications);
  const [firstEntry, ...otherEntries] = entries;
  if (!firstEntry) return null;

  const isSingle = otherEntries.length === 0;
  return {
    subject: isSingle
      ? `${firstEntry.caption}: ${firstEntry.title}`
      : `${firstEntry.title}, and ${otherEntries.length} more`,
    heading: isSingle ? 'You have an update' : `You have ${entries.length} updates`,
    paragraphs: [`Tap the bell in the Croquis app to open ${isSingle ? 'it' : 'them all'}.`],
    entries: entries.slice(0, MAX_ENTRY_COUNT),
    footnote: 'We email you about updates that you haven’t yet read in the app.',
    unsubscribeUrl,
  };
}
