import { screen } from '@testing-library/react-native';
import { createTestCourse, createTestEnrollment, createTestGrade } from '@dev/testing/factories';
import { createTestNotification } from '@dev/testing/notification-factories';
import { renderApp } from '@dev/testing/render-app';
import { createStudentInStartedCourse } from '@dev/testing/started-course';
import { findButton, pressButton } from '@dev/testing/user-actions';

let api, user, course, enrollment;

beforeEach(() => {
  ({ api, user, course, enrollment } = createStudentInStartedCourse());
});

it('shows the empty state without grades', async () => {
  await renderApp({ api, user, route: { name: 'Grades' } });

  expect(await screen.findByText('No grades yet')).toBeOnTheScreen();
});

it('shows a grade of a withdrawn enrollment', async () => {
  createTestGrade(api, { enrollment, remarks: 'Clean seams.' });
  api.database.enrollments.updateRow(enrollment.id, { status: 'withdrawn' });

  await renderApp({ api, user, route: { name: 'Grades' } });

  expect(await screen.findByText('Clean seams.')).toBeOnTheScreen();
});

it('includes the year in the date of a grade from an earlier year', async () => {
  createTestGrade(api, { enrollment, recordedAt: '2020-03-05T12:00:00' });

  await renderApp({ api, user, route: { name: 'Grades' } });

  expect(await screen.findByText('5 Mar 2020')).toBeOnTheScreen();
});

it.each([
  ['See all grades', ['Grades', 'Millinery', 'Draping and Silhouette']],
  ['Grade: B', ['Grades', 'Draping and Silhouette', 'Millinery']],
])('opened with "%s" has the headings %j', async (name, expectedHeadings) => {
  const course = createTestCourse(api, { title: 'Millinery' });
  createTestGrade(api, { enrollment, grade: 'B' });
  createTestGrade(api, { enrollment: createTestEnrollment(api, { student: user, course }) });
  await renderApp({ api, user });

  await pressButton(name);

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(expectedHeadings);
});

it('counts each grade, from the highest', async () => {
  for (const grade of ['B', 'A', 'B']) createTestGrade(api, { enrollment, grade });

  await renderApp({ api, user, route: { name: 'Grades' } });

  const counts = (await screen.findAllByText(/^×/)).map((text) => text.props.children);
  expect(counts).toEqual(['× 1', '× 2']);
});

describe('the mark on an unseen grade', () => {
  function notifyStudent(type, academicRecord) {
    createTestNotification(api, {
      user,
      course,
      type,
      subjectId: academicRecord.id,
      academicRecord,
    });
  }

  async function renderSeenGrade() {
    const grade = createTestGrade(api, { enrollment, grade: 'B' });
    notifyStudent('grade_recorded', grade);
    const app = await renderApp({ api, user });
    await pressButton('New');
    return { app, grade };
  }

  it('stays during the first visit to the grades', async () => {
    await renderSeenGrade();

    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it('is absent from the dashboard after that visit and a restart', async () => {
    const { app } = await renderSeenGrade();

    await app.restartApp();

    expect(await findButton('Grade: B')).not.toHaveTextContent(/New/);
  });

  it('returns when staff correct the grade', async () => {
    const { app, grade } = await renderSeenGrade();
    notifyStudent('grade_corrected', api.database.grades.updateRow(grade.id, { grade: 'A' }));

    await app.restartApp();

    expect(await findButton('Grade: A')).toHaveTextContent(/New/);
  });

  it('is absent from a grade without a notification, as from release 1.1.0', async () => {
    createTestGrade(api, { enrollment });

    await renderApp({ api, user });

    expect(await findButton('Grade: A')).not.toHaveTextContent(/New/);
  });
});
