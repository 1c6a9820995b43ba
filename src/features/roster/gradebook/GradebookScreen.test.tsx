import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { merge } from 'es-toolkit/object';
import {
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMilestone,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { getNavigation } from '@dev/testing/navigation';
import { renderApp } from '@dev/testing/render-app';
import { createTestSubmission } from '@dev/testing/submission-factories';
import { findButton, pressButton, selectOption } from '@dev/testing/user-actions';

const PAGE_ROUTE = 'GET /courses/{id}/gradebook';
let api, course, milestone, students, enrollments;

beforeEach(() => {
  api = createTestApi();
  course = createTestCourse(api);
  milestone = createTestMilestone(api, { course, title: 'Toile', requiresSubmission: true });
  students = ['Asha Verma', 'Nia Kamau', 'Yuki Mori'].map((fullName) =>
    createTestStudent(api, { fullName }),
  );
  enrollments = students.map((student) => createTestEnrollment(api, { student, course }));
  const grade = createTestGrade(api, { enrollment: enrollments[1], label: 'TOILE', grade: 'B' });
  api.stubResponses(`${PAGE_ROUTE}/summary`, (summary) => ({ ...summary, labels: [grade] }));
});

const stubFirstRow = (row) =>
  api.stubResponses(PAGE_ROUTE, (page) => merge(page, { items: [row] }));
const listNames = () => screen.getAllByText(/^(Asha|Nia|Yuki) /).map(({ props }) => props.children);

async function renderGradebook() {
  const user = createTestStaff(api, { fullName: 'Marc Oduya' });
  const app = await renderApp({
    api,
    user,
    route: { name: 'Gradebook', params: { courseId: course.id } },
  });
  await screen.findByText('Yuki Mori');
  return app;
}

it('shows the latest grade of a milestone and of every spelling of its title', async () => {
  createTestGrade(api, { enrollment: enrollments[1], label: 'toile', grade: 'A' });

  await renderGradebook();

  expect(screen.getByRole('button', { name: /^Nia Kamau, / })).toHaveAccessibleName(
    'Nia Kamau, Toile: A',
  );
});

it.each([
  [/^Ungraded/, ['Asha Verma', 'Yuki Mori']],
  [/^Behind/, ['Asha Verma']],
])('filters by %s', async (filterName, expectedNames) => {
  stubFirstRow({ overdueMilestoneIds: [milestone.id] });
  await renderGradebook();

  await selectOption(filterName);

  expect(listNames()).toEqual(expectedNames);
});

it('has no legend for submissions in a course that takes none', async () => {
  api.database.milestones.updateRow(milestone.id, { requiresSubmission: false });

  await renderGradebook();

  expect(screen.queryByText('To review')).toBeNull();
});

it('opens the review of unreturned work', async () => {
  const { id } = createTestSubmission(api, { milestone, student: students[0] });
  stubFirstRow({ submissions: [{ id, milestoneId: milestone.id, isReturned: false }] });
  await renderGradebook();

  await pressButton('Asha Verma, Toile: To review');

  expect(getNavigation().getCurrentRoute()).toMatchObject({
    name: 'Review',
    params: { submissionId: id },
  });
});

describe('grading an empty cell with Save and next', () => {
  beforeEach(async () => {
    await renderGradebook();
    await pressButton('Asha Verma, Toile: No grade');
    await screen.findByLabelText('Assessment');
    await selectOption('C');
    await pressButton('Save and next student');
    await waitFor(() => expect(api.database.grades.listRows()).toHaveLength(2));
  });

  it('links the grade to the column’s milestone', () => {
    expect(api.database.grades.listRows().at(-1)).toMatchObject({
      label: 'Toile',
      milestoneId: milestone.id,
    });
  });

  it('skips the student who has a grade', async () => {
    expect(await screen.findByRole('heading', { name: 'Yuki Mori' })).toBeOnTheScreen();
  });

  it('updates the cell without requesting the page again', async () => {
    await pressButton('Back');

    expect(await findButton('Asha Verma, Toile: C')).toBeOnTheScreen();
    expect(api.listRequests(PAGE_ROUTE)).toHaveLength(1);
  });
});

it('names the user as the author of a grade that they correct offline', async () => {
  const { device } = await renderGradebook();
  await act(async () => device.setNetwork('offline'));
  await pressButton('Nia Kamau, Toile: B');
  await pressButton('Correct grade');
  await selectOption('D');
  await pressButton('Save correction');

  await pressButton('Nia Kamau, Toile: D');

  expect(
    within(await screen.findByLabelText('Nia Kamau')).getByText(/Marc Oduya/),
  ).toBeOnTheScreen();
});

it('mounts only the columns near the horizontal scroll offset', async () => {
  for (let number = 10; number < 50; number += 1) {
    createTestGrade(api, { enrollment: enrollments[0], label: `Sample ${number}` });
  }
  await renderGradebook();
  expect(screen.queryByText('Sample 49')).toBeNull();

  fireEvent.scroll(screen.getByText('Toile'), {
    nativeEvent: { contentOffset: { x: 3000, y: 0 } },
  });

  expect(screen.getByText('Sample 49')).toBeOnTheScreen();
  expect(screen.queryByText('Toile')).toBeNull();
});
