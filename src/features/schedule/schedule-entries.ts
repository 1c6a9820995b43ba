import { t } from 'i18next';
import type { AllDayEvent } from '@/device/calendar';
import { joinDetails } from '@/lib/join-details';
import type { Dashboard, StudentMilestone } from '@/services/generated/api';

export interface ScheduleEntry extends StudentMilestone {
  courseTitle: string;
}

/** The student's milestones by `dueDate`, each with the title of its course. */
export function selectScheduleEntries({ enrollments, milestones }: Dashboard): ScheduleEntry[] {
  const titleByCourseId = new Map(enrollments.map(({ course }) => [course.id, course.title]));
  return milestones.map((milestone) => ({
    ...milestone,
    courseTitle: titleByCourseId.get(milestone.courseId) ?? '',
  }));
}

/** Describes a milestone's course and week, for display outside the app: "Pattern Cutting · Week 6". */
export function describeEntry({ courseTitle, dueWeek }: ScheduleEntry): string {
  return joinDetails([courseTitle, t('learning.milestone.week', { week: dueWeek })]);
}

export function createCalendarEvent(entry: ScheduleEntry): AllDayEvent {
  return { title: entry.title, notes: describeEntry(entry), date: entry.dueDate };
}
