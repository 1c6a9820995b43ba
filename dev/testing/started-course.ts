import { subDays } from 'date-fns/subDays';
import { formatCalendarDate } from '@/lib/dates';
import { createTestCourse, createTestEnrollment, createTestStudent } from './factories';
import { createTestApi } from './fakes';

/** The course started two weeks ago: week 2 ended yesterday, and week 3 ends in 6 days. */
export function createStudentInStartedCourse(enrollmentValues = {}) {
  const api = createTestApi();
  const user = createTestStudent(api);
  const course = createTestCourse(api, {
    intakeDate: formatCalendarDate(subDays(new Date(), 14)),
    modules: [{ title: 'Grain' }, { title: 'Bodice' }, { title: 'Bias' }],
  });
  const enrollment = createTestEnrollment(api, { student: user, course, ...enrollmentValues });
  return { api, user, course, enrollment };
}
