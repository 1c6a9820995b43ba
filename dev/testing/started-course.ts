import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { createTestCourse, createTestEnrollment, createTestStudent } from './factories';
import { createTestApi } from './fakes';

/** The course started two weeks ago: week 2 ended yesterday, and week 3 ends in 6 days. */
export function createStudentInStartedCourse(enrollmentValues = {}) {
  const api = createTestApi();
  const user = createTestStudent(api);
  const course = createTestCourse(api, {
    intakeDate: format(subDays(new Date(), 14), 'yyyy-MM-dd'),
    modules: [{ title: 'Grain' }, { title: 'Bodice' }, { title: 'Bias' }],
  });
  const enrollment = createTestEnrollment(api, { student: user, course, ...enrollmentValues });
  return { api, user, course, enrollment };
}
