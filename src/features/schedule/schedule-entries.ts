import { startOfMinute } from 'date-fns/startOfMinute';
import { t } from 'i18next';
import {
  describeDueTime,
  getLocalDueDate,
  getLocalDueTime,
} from '@/components/milestones/deadline';
import type { CalendarEvent } from '@/device/calendar';
import { joinDetails } from '@/lib/join-details';
import type { Dashboard, StudentMilestone } from '@/services/generated/api';

export interface ScheduleEntry extends StudentMilestone {
  courseTitle: string;
}

/** The student's milestones in order, with the course's title and `dueDate` in the phone's time zone. */
export function selectScheduleEntries({ enrollments, milestones }: Dashboard): ScheduleEntry[] {
  const titleByCourseId = new Map(enrollments.map(({ course }) => [course.id, course.title]));
  return milestones.map((milestone) => ({
    ...milestone,
    dueDate: getLocalDueDate(milestone),
    courseTitle: titleByCourseId.get(milestone.courseId) ?? '',
  }));
}

/** Describes a milestone outside the app: "Pattern Cutting · Week 6 · by 17:00". */
export function describeEntry(entry: ScheduleEntry): string {
  const week = t('learning.milestone.week', { week: entry.dueWeek });
  return joinDetails([entry.courseTitle, week, describeDueTime(entry)]);
}

export function createCalendarEvent(entry: ScheduleEntry): CalendarEvent {
  const { title, dueDate: date, deadline } = entry;
  const startsAt = deadline && getLocalDueTime(entry) ? startOfMinute(deadline) : undefined;
  return { title, notes: describeEntry(entry), date, startsAt };
}
