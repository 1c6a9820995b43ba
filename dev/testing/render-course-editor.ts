import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestMilestone,
  createTestStaff,
  createTestStudent,
} from './factories';
import { createTestApi } from './fakes';
import { renderApp } from './render-app';

const MATERIALS = [
  { type: 'pdf', title: 'Handbook' },
  { type: 'text', title: 'Woven cloth' },
];

/** Opens the editor of a draft with two modules and a milestone in week 4. */
export async function renderCourseEditor({ section = 'modules', studentCount = 0 } = {}) {
  const api = createTestApi();
  const modules = [{ title: 'Grain', materials: MATERIALS }, { title: 'Bodice' }];
  const course = createTestCourse(api, { modules, published: false, intakeDate: '2027-03-01' });
  createTestMilestone(api, { course, title: 'First toile', dueWeek: 4 });
  for (let index = 0; index < studentCount; index += 1) {
    createTestEnrollment(api, { course, student: createTestStudent(api) });
  }
  const route = { name: 'CourseEditor', params: { courseId: course.id, section } };
  const app = await renderApp({ api, user: createTestStaff(api), route });
  await screen.findByRole('switch', { name: 'Publish' });

  /** Resolves to the body of the only request that matches `pattern`. */
  async function waitForRequest(pattern) {
    await waitFor(() => expect(api.listRequests(pattern)).toHaveLength(1));
    return api.listRequests(pattern)[0].body;
  }

  return { ...app, course, waitForRequest };
}
