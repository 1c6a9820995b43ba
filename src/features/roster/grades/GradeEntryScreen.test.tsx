import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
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

let api, enrollment, params;

beforeEach(() => {
  api = createTestApi();
  const course = createTestCourse(api);
  [enrollment] = ['Asha Verma', 'Yuki Mori'].map((fullName) =>
    createTestEnrollment(api, { student: createTestStudent(api, { fullName }), course }),
  );
  params = {
    courseId: course.id,
    courseTitle: course.title,
    enrollmentId: enrollment.id,
    searchText: '',
  };
});

const expectServerGrades = (expectedGrades) =>
  waitFor(() => expect(api.database.grades.listRows()).toMatchObject(expectedGrades));

async function renderGradeEntry() {
  const app = await renderApp({
    api,
    user: createTestStaff(api),
    route: { name: 'GradeEntry', params },
  });
  await screen.findByLabelText('Assessment');
  return app;
}

async function enterGrade(label, grade) {
  await userEvent.paste(screen.getByLabelText('Assessment'), label);
  await userEvent.press(screen.getByRole('radio', { name: grade }));
}

it.each([
  ['label', 'Name the assessment.'],
  ['grade', 'Choose a grade.'],
])('requires a %s', async (_fieldName, expectedMessage) => {
  await renderGradeEntry();

  await pressButton('Save grade');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('suggests a label that was used for another student', async () => {
  api.stubResponses('GET /courses/{id}/roster', (roster) => ({
    ...roster,
    gradeLabels: ['Bodice block'],
  }));
  await renderGradeEntry();

  await userEvent.press(screen.getByRole('radio', { name: 'Bodice block' }));

  expect(screen.getByLabelText('Assessment')).toHaveDisplayValue('Bodice block');
});

it('links the grade to the milestone whose title is chosen', async () => {
  const { id } = createTestMilestone(api, { course: { id: params.courseId }, title: 'Critique' });
  await renderGradeEntry();
  await userEvent.press(await screen.findByRole('radio', { name: 'Critique' }));
  await userEvent.press(screen.getByRole('radio', { name: 'B' }));

  await pressButton('Save grade');

  await expectServerGrades([{ label: 'Critique', milestoneId: id }]);
});

it('saves the current student’s grade on Save and next', async () => {
  await renderGradeEntry();
  await enterGrade('Toile', 'B');
  await userEvent.paste(screen.getByLabelText('Remarks (optional)'), 'Good balance');

  await pressButton('Save and next student');

  await expectServerGrades([{ enrollmentId: enrollment.id, remarks: 'Good balance' }]);
});

it('keeps only the label for the next student', async () => {
  await renderGradeEntry();
  await enterGrade('Toile', 'B');
  await userEvent.paste(screen.getByLabelText('Remarks (optional)'), 'Good balance');

  await pressButton('Save and next student');

  expect(await screen.findByRole('heading', { name: 'Yuki Mori' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Assessment')).toHaveDisplayValue('Toile');
  expect(screen.getByRole('radio', { name: 'B' })).not.toBeChecked();
  expect(screen.getByLabelText('Remarks (optional)')).toHaveDisplayValue('');
});

describe('skipping to the next student', () => {
  beforeEach(async () => {
    await renderGradeEntry();
    await enterGrade('Toile', 'B');
    await pressButton('Skip to the next student');
    await screen.findByRole('heading', { name: 'Yuki Mori' });
  });

  it('saves no grade', () => {
    expect(api.listRequests('POST /enrollments/{id}/grades')).toEqual([]);
  });

  it('keeps the label', () => {
    expect(screen.getByLabelText('Assessment')).toHaveDisplayValue('Toile');
  });
});

it('warns that the assessment already has a grade', async () => {
  createTestGrade(api, { enrollment, label: 'First toile', grade: 'C' });
  await renderGradeEntry();

  await enterGrade('first\u00a0toile ', 'B');

  expect(screen.getByText('Already graded C. Saving adds another grade.')).toBeOnTheScreen();
});

it('sends a queued grade on reconnection', async () => {
  const { device } = await renderGradeEntry();
  await act(async () => device.setNetwork('offline'));
  await enterGrade(' Toile ', 'Pass');
  await pressButton('Save grade');
  await screen.findByText('Not synced yet');

  await act(async () => device.setNetwork('wifi'));

  await expectServerGrades([{ label: 'Toile', grade: 'Pass', remarks: null }]);
});

it('restores an unsaved grade after a restart', async () => {
  const app = await renderGradeEntry();
  await enterGrade('Toile', 'C');

  await app.restartApp();
  await app.openScreen('GradeEntry', params);

  expect(await screen.findByLabelText('Assessment')).toHaveDisplayValue('Toile');
  expect(screen.getByRole('radio', { name: 'C' })).toBeChecked();
});

it.each([
  ['Skip to the next student', undefined],
  ['Skip to the next student', 'Final review'],
  ['Back', undefined],
])('prefers the carried label to one left by %s over %s', async (buttonName, initialLabel) => {
  params = { ...params, initialLabel };
  const app = await renderGradeEntry();
  await userEvent.paste(screen.getByLabelText('Assessment'), 'Sketchbook');
  await pressButton(buttonName);

  await app.openScreen('GradeEntry', { ...params, initialLabel: 'Final review' });

  expect(await screen.findByLabelText('Assessment')).toHaveDisplayValue('Final review');
});

it('clears the draft of a saved grade', async () => {
  const app = await renderGradeEntry();
  await enterGrade('Toile', 'C');
  await pressButton('Save grade');
  await screen.findByText('Grade saved for Asha Verma.');

  await app.restartApp();
  await app.openScreen('GradeEntry', params);

  expect(await screen.findByLabelText('Assessment')).toHaveDisplayValue('');
});

describe('for a student whom the saved roster lacks', () => {
  beforeEach(() => {
    api.stubResponses('GET /courses/{id}/roster', (roster) => ({ ...roster, items: [] }));
  });

  it('shows the form if they have just enrolled', async () => {
    const app = await renderApp({
      api,
      user: createTestStaff(api),
      route: { name: 'CourseEditor', params: { courseId: params.courseId, section: 'students' } },
    });
    await screen.findByText('No students match');

    await app.openScreen('GradeEntry', params);

    expect(await screen.findByLabelText('Assessment')).toBeOnTheScreen();
  });

  it('says so if they have left', async () => {
    api.failRequests('GET /enrollments/{id}/report', { code: 'not_found' });

    await renderApp({ api, user: createTestStaff(api), route: { name: 'GradeEntry', params } });

    expect(await screen.findByText('This student isn’t on the list')).toBeOnTheScreen();
  });
});

describe('with a recorded grade', () => {
  beforeEach(async () => {
    createTestGrade(api, { enrollment, label: 'Toile', grade: 'C' });
    await renderGradeEntry();
    await pressButton('Correct Toile');
  });

  it('sends only the corrected field', async () => {
    const sheet = within(await screen.findByLabelText('Correct grade'));
    await userEvent.press(sheet.getByRole('radio', { name: 'A' }));

    await pressButton('Save correction');

    await expectServerGrades([{ grade: 'A' }]);
    expect(api.listRequests('PATCH /grades/{id}')[0].body).toEqual({
      grade: 'A',
      expectedValues: { grade: 'C' },
    });
  });

  it('keeps the remarks of a dismissed correction, but not its grade', async () => {
    const sheet = await screen.findByLabelText('Correct grade');
    await userEvent.press(within(sheet).getByRole('radio', { name: 'F' }));
    await userEvent.paste(within(sheet).getByLabelText('Remarks (optional)'), 'Neat seams');
    fireEvent(sheet, 'accessibilityEscape');

    await pressButton('Correct Toile');
    await pressButton('Save correction');

    await expectServerGrades([{ grade: 'C', remarks: 'Neat seams' }]);
  });

  it('deletes it after confirmation', async () => {
    await pressButton('Delete grade');

    await pressButton('Delete');

    await expectServerGrades([]);
    expect(await screen.findByText(/^No grades yet/)).toBeOnTheScreen();
  });
});
