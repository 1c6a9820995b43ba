import { getPhoneTimeZone } from '@/lib/time-zone';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import { createTutoredCoursesUpdate } from '@/queries/console/console';
import { createPageUpdate } from '@/queries/core/page-updates';
import { appendRecord } from '@/queries/core/record-lists';
import { CATALOGUE_KEY } from '@/queries/courses/catalogue';
import { getCourseContentKey } from '@/queries/courses/course-content';
import { getCourseDetailKey } from '@/queries/courses/courses';
import type { Course, CourseContent } from '@/services/generated/api';
import {
  calculateMilestoneDates,
  compareMilestones,
} from '@server/features/milestones/milestones.rules';
import { normalizeSearchText } from '@server/features/search/search.rules';
import { STAFF_COURSES_KEY } from './staff-courses';

/** Applies `getChanges` to a course's content, and recalculates the fields that the server derives. */
export function createContentUpdate(
  courseId: string,
  getChanges: (content: CourseContent) => Partial<CourseContent>,
): CacheUpdate {
  return createCacheUpdate(getCourseContentKey(courseId), (savedContent) => {
    const content = { ...savedContent, ...getChanges(savedContent) };
    const course = { ...content.course, moduleCount: content.modules.length };
    const timeZone = course.timeZone ?? getPhoneTimeZone();
    const milestones = content.milestones
      .map((milestone) => ({
        ...milestone,
        ...calculateMilestoneDates({ ...course, timeZone }, milestone),
      }))
      .sort(compareMilestones);
    return { ...content, course, milestones };
  });
}

/** Applies `changes` to every saved copy of a course. */
export function createCourseUpdates(courseId: string, changes: Partial<Course>): CacheUpdate[] {
  function applyChanges<Item extends Course>(course: Item): Item {
    if (course.id !== courseId) return course;
    const seatsLeft = Math.max((changes.seatLimit ?? course.seatLimit) - course.seatsTaken, 0);
    return { ...course, ...changes, seatsLeft };
  }

  return [
    createContentUpdate(courseId, ({ course }) => ({ course: applyChanges(course) })),
    createCacheUpdate(STAFF_COURSES_KEY, (courses) => courses.map(applyChanges)),
    createTutoredCoursesUpdate((courses) => courses.map(applyChanges)),
    createCacheUpdate(getCourseDetailKey(courseId), applyChanges),
    createPageUpdate(CATALOGUE_KEY, (page) => ({
      ...page,
      items: page.items.map(applyChanges),
    })),
  ];
}

export function createCourseInsertions(course: Course): CacheUpdate[] {
  return [
    createCacheUpdate(STAFF_COURSES_KEY, (courses) =>
      [...appendRecord(courses, course)].sort((first, second) =>
        normalizeSearchText(first.title).localeCompare(normalizeSearchText(second.title)),
      ),
    ),
    createTutoredCoursesUpdate((courses) =>
      appendRecord(courses, { ...course, nextMilestone: null }),
    ),
  ];
}
