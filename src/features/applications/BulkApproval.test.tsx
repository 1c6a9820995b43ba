import { screen, userEvent } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { refreshQueries } from '@dev/testing/refresh-queries';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const ROUTE = 'POST /enrollments/approve';
let api, course, ids;

function createApplication(fullName) {
  const student = createTestStudent(api, { fullName });
  return createTestEnrollment(api, { student, course, status: 'applied' }).id;
}

beforeEach(async () => {
  api = createTestApi();
  course = createTestCourse(api);
  ids = ['Meera Kapoor', 'Linh Tran'].map(createApplication);
  await renderApp({ api, user: createTestStaff(api) });
  await userEvent.press(await screen.findByRole('tab', { name: /^Applications/ }));
  await pressButton('Approve all');
});

it('excludes an application that arrives during the confirmation', async () => {
  api.stubResponses(ROUTE, { approvedIds: ids, remainingIds: [] });
  createApplication('Omar Haddad');
  await refreshQueries();

  await pressButton('Approve applicants');

  await screen.findByText('2 students are enrolled.');
  expect(api.listRequests(ROUTE)).toMatchObject([{ body: { ids } }]);
});

it('names the applicant for whom no seat was left', async () => {
  api.stubResponses(ROUTE, { approvedIds: [ids[0]], remainingIds: [ids[1]] });

  await pressButton('Approve applicants');

  expect(await screen.findByText('1 student is enrolled. 1 is still waiting:')).toBeOnTheScreen();
  expect(screen.getByText('Linh Tran')).toBeOnTheScreen();
});
