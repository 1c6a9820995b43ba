import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMilestone,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

function createOutline({
  modules = [{ title: 'Grain' }, { title: 'Bodice' }],
  ...enrollmentValues
} = {}) {
  const api = createTestApi();
  const course = createTestCourse(api, { modules, intakeDate: '2020-01-06' });
  const user = createTestStudent(api);
  const enrollment = createTestEnrollment(api, { student: user, course, ...enrollmentValues });
  return {
    api,
    user,
    course,
    enrollment,
    route: { name: 'CourseOutline', params: { courseId: course.id } },
  };
}

const selectSection = async (name) => userEvent.press(await screen.findByRole('tab', { name }));

it('opens the first incomplete module from the bottom bar', async () => {
  await renderApp(createOutline({ completedModuleCount: 1 }));

  await pressButton('Continue module 2');

  expect(await screen.findByRole('heading', { name: 'Bodice' })).toBeOnTheScreen();
});

it('shows a completed course at 100%', async () => {
  await renderApp(createOutline({ status: 'completed' }));

  expect(await screen.findByText('You’ve completed this course.')).toBeOnTheScreen();
  expect(screen.getByText('100%')).toBeOnTheScreen();
});

it('shows a course without modules at 0%', async () => {
  await renderApp(createOutline({ modules: [] }));

  expect(await screen.findByRole('heading', { name: 'No modules yet' })).toBeOnTheScreen();
  expect(screen.getByText('0%')).toBeOnTheScreen();
});

it.each([
  [0, 'Overdue'],
  [1, 'Done'],
])(
  'shows a past milestone with %i completed modules as %s',
  async (completedModuleCount, expectedLabel) => {
    const outline = createOutline({ completedModuleCount });
    const { api, course } = outline;
    createTestMilestone(api, { course, moduleId: course.modules[0].id });
    await renderApp(outline);

    await selectSection('Milestones');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

it('shows the year of a distant milestone', async () => {
  const outline = createOutline();
  createTestMilestone(outline.api, { course: outline.course });
  await renderApp(outline);

  await selectSection('Milestones');

  expect(screen.getByText('2020')).toBeOnTheScreen();
});

it('lists the grades of this course only', async () => {
  const outline = createOutline();
  const { api, user: student, enrollment } = outline;
  const otherEnrollment = createTestEnrollment(api, { student, course: createTestCourse(api) });
  createTestGrade(api, { enrollment, label: 'Bodice block' });
  createTestGrade(api, { enrollment: otherEnrollment, label: 'Swatch book' });
  await renderApp(outline);

  await selectSection('Grades');

  expect(await screen.findByText('Bodice block')).toBeOnTheScreen();
  expect(screen.queryByText('Swatch book')).toBeNull();
});

it('shows staff no progress', async () => {
  const { api, route } = createOutline();

  await renderApp({ api, route, user: createTestStaff(api) });
  await screen.findByText('Bodice');

  expect(screen.queryByText(/%/)).toBeNull();
});

it('does not mark a past milestone as overdue for staff', async () => {
  const { api, course, route } = createOutline();
  createTestMilestone(api, { course, title: 'Studio review' });
  await renderApp({ api, route, user: createTestStaff(api) });

  await selectSection('Milestones');
  await screen.findByText('Studio review');

  expect(screen.queryByText('Overdue')).toBeNull();
});

function renderWithdrawnOutline() {
  const outline = createOutline({ status: 'withdrawn' });
  outline.api.failRequests('GET /courses/{id}/outline', { code: 'not_enrolled' });
  return renderApp(outline);
}

it('tells a withdrawn student that they are not enrolled', async () => {
  await renderWithdrawnOutline();

  expect(await screen.findByText('You’re not enrolled in this course.')).toBeOnTheScreen();
});

it('returns a withdrawn student to the dashboard', async () => {
  const { getCurrentRoute } = await renderWithdrawnOutline();

  await pressButton('Back to Home');

  expect(getCurrentRoute().name).toBe('Home');
});

describe('scrolling', () => {
  async function renderScrolledOutline(y) {
    const outline = createOutline();
    await renderApp(outline);
    const heading = await screen.findByTestId('cover-heading');
    fireEvent(heading, 'layout', { nativeEvent: { layout: { height: 70 } } });
    fireEvent(screen.getByTestId('cover-summary'), 'layout', {
      nativeEvent: { layout: { height: 500 } },
    });
    fireEvent.scroll(heading, { nativeEvent: { contentOffset: { x: 0, y } } });
    return outline.course;
  }

  const getHeader = () => within(screen.getByTestId('cover-header'));
  const queryHeaderText = (text) => getHeader().queryByText(text, { includeHiddenElements: true });

  it('omits the title from the header while the heading is partly visible', async () => {
    const course = await renderScrolledOutline(150);

    expect(queryHeaderText(course.title)).toBeNull();
  });

  it('shows the title in the header once the heading has scrolled away', async () => {
    const course = await renderScrolledOutline(220);

    expect(queryHeaderText(course.title)).not.toBeNull();
  });

  it('moves the tabs into the header once they reach it', async () => {
    await renderScrolledOutline(600);

    expect(getHeader().getByRole('tab', { name: 'Modules' })).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { name: 'Modules' })).toHaveLength(1);
  });
});
