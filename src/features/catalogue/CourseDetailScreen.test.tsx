import { screen } from '@testing-library/react-native';
import { getToday } from '@/lib/dates';
import {
  createTestCourse,
  createTestEnrollment,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { setLaunchUrl } from '@dev/testing/launch-url';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

let api;
beforeEach(() => {
  api = createTestApi();
});

const renderCourse = ({ id }, user) =>
  renderApp({ api, user, route: { name: 'CourseDetail', params: { courseId: id } } });

function createEnrolledStudent(course, status) {
  const student = createTestStudent(api);
  createTestEnrollment(api, { student, course, status });
  return student;
}

it('shows the description, intake date and seats left', async () => {
  const course = createTestCourse(api, { intakeDate: '2099-03-01' });
  createEnrolledStudent(course, 'active');

  await renderCourse(course);

  expect(await screen.findByText('Shape cloth on the form.')).toBeOnTheScreen();
  expect(screen.getByText('1 Mar 2099')).toBeOnTheScreen();
  expect(screen.getByText('15 of 16')).toBeOnTheScreen();
});

it('lists the curriculum in order for a visitor', async () => {
  await renderCourse(
    createTestCourse(api, { modules: [{ title: 'The skirt' }, { title: 'The bodice' }] }),
  );

  const titles = await screen.findAllByText(/^The /);

  expect(titles.map((title) => title.props.children)).toEqual(['The skirt', 'The bodice']);
});

it.each([
  ['Open', { intakeDate: '2099-03-01' }],
  ['Started', { intakeDate: getToday() }],
  ['Ended', { intakeDate: '2020-03-01' }],
  ['Full', { seatLimit: 1 }],
])('shows the course status %s', async (expectedStatus, values) => {
  const course = createTestCourse(api, values);
  createEnrolledStudent(course, 'active');

  await renderCourse(course);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

it('shows staff that an unpublished course is closed', async () => {
  await renderCourse(createTestCourse(api, { published: false }), createTestStaff(api));

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

it('shares the title and a link to the hosted page', async () => {
  const course = createTestCourse(api);
  const { device } = await renderCourse(course);

  await pressButton('Share course');

  expect(device.sharing.sharedTexts).toEqual([
    `Draping and Silhouette on Croquis\n${api.url}/pages/courses/${course.id}`,
  ]);
});

it('opens from a link above a student’s dashboard', async () => {
  setLaunchUrl(`croquis://courses/${createTestCourse(api).id}`);
  const app = await renderApp({ api, user: createTestStudent(api) });
  await screen.findByText('Shape cloth on the form.');

  await pressButton('Back');

  expect(app.getCurrentRoute().name).toBe('Home');
});

it('navigates to Register when a visitor applies', async () => {
  await renderCourse(createTestCourse(api));

  await pressButton('Apply to enroll');

  expect(await screen.findByRole('heading', { name: 'Create your account' })).toBeOnTheScreen();
});

it.each([
  ['an enrolled student', (course) => createEnrolledStudent(course, 'active')],
  ['staff', () => createTestStaff(api)],
])('opens the course for %s', async (_description, createUser) => {
  const course = createTestCourse(api);
  const app = await renderCourse(course, createUser(course));

  await pressButton('Open course');

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'CourseOutline',
    params: { courseId: course.id },
  });
});

it('shows an applicant no Open course button', async () => {
  const course = createTestCourse(api);

  await renderCourse(course, createEnrolledStudent(course, 'applied'));

  await screen.findByText('Applied');
  expect(screen.queryByRole('button', { name: 'Open course' })).toBeNull();
});

it('shows the catalogue’s copy of a course that is first opened offline', async () => {
  createTestCourse(api);
  const { device } = await renderApp({ api, route: { name: 'Catalogue' } });
  await screen.findByText('Draping and Silhouette');
  device.setNetwork('offline');

  await pressButton(/^Draping and Silhouette/);

  expect(await screen.findByText(/^Connect to the internet/)).toBeOnTheScreen();
  expect(screen.getByText('Shape cloth on the form.')).toBeOnTheScreen();
});

it('shows an enrolled course’s curriculum from its saved content offline', async () => {
  const course = createTestCourse(api, { modules: [{ title: 'The skirt' }] });
  const route = { name: 'CourseOutline', params: { courseId: course.id } };
  const { device } = await renderApp({ api, user: createEnrolledStudent(course, 'active'), route });
  await screen.findByText('The skirt');
  device.setNetwork('offline');

  await pressButton('About this course');

  await screen.findByRole('heading', { name: 'Curriculum' });
  expect(screen.getByText('The skirt')).toBeOnTheScreen();
});

it.each([
  ['a visitor', () => undefined],
  ['a student', createTestStudent],
])('navigates %s from an unpublished course to the catalogue', async (_description, createUser) => {
  api.failRequests('GET /courses/{id}', { code: 'not_found' });
  await renderCourse(createTestCourse(api, { published: false }), createUser(api));
  await screen.findByText('This course isn’t available');

  await pressButton('Browse courses');

  expect(await screen.findByText('No courses published yet.')).toBeOnTheScreen();
});
