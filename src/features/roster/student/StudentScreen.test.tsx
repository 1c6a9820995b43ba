import { act, screen } from '@testing-library/react-native';
import { merge } from 'es-toolkit/object';
import {
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const REPORT_ROUTE = 'GET /enrollments/{id}/report';
const REVISION = {
  id: 'revision',
  label: 'Toile',
  grade: 'D',
  remarks: null,
  recordedByName: 'Ines Duarte',
  recordedAt: '2020-03-02T12:00:00Z',
  replacedByName: 'Marc Oduya',
  replacedAt: '2020-03-05T12:00:00Z',
};
let api, course, enrollment;

beforeEach(() => {
  api = createTestApi();
  course = createTestCourse(api);
  const student = createTestStudent(api, { fullName: 'Elena Novak' });
  enrollment = createTestEnrollment(api, { student, course });
});

const stubReport = (fields) => api.stubResponses(REPORT_ROUTE, (report) => merge(report, fields));

function renderStudent() {
  const params = { courseId: course.id, courseTitle: course.title, enrollmentId: enrollment.id };
  return renderApp({ api, user: createTestStaff(api), route: { name: 'Student', params } });
}

describe('overdue work', () => {
  beforeEach(async () => {
    const milestone = { id: 'toile', title: 'Skirt toile', dueDate: '2020-03-01' };
    stubReport({
      entry: { overdueMilestoneTitles: [milestone.title] },
      milestones: [{ ...milestone, requiresSubmission: true, isOverdue: true, submission: null }],
    });
    await renderStudent();
  });

  it('is listed', async () => {
    expect(await screen.findByRole('button', { name: /Skirt toile/ })).toHaveTextContent(
      /Not handed in/,
    );
  });

  it('offers a reminder', async () => {
    expect(await screen.findByRole('button', { name: 'Remind' })).toBeOnTheScreen();
  });
});

it('shows who changed a grade', async () => {
  const { id: gradeId } = createTestGrade(api, { enrollment, label: 'Toile', grade: 'C' });
  stubReport({ gradeRevisions: [{ ...REVISION, gradeId }] });
  await renderStudent();

  await pressButton(/changed from D/);

  expect(await screen.findByText('2 Mar 2020 · Ines Duarte')).toBeOnTheScreen();
  expect(screen.getByText('Changed by Marc Oduya on 5 Mar 2020')).toBeOnTheScreen();
});

it('shows who deleted a grade', async () => {
  stubReport({ gradeRevisions: [{ ...REVISION, gradeId: 'deleted', isDeletion: true }] });

  await renderStudent();

  expect(await screen.findByText('Deleted by Marc Oduya on 5 Mar 2020')).toBeOnTheScreen();
});

it('says when the student has left the course', async () => {
  api.failRequests(REPORT_ROUTE, { code: 'not_found' });

  await renderStudent();

  expect(await screen.findByText('This student isn’t on the list')).toBeOnTheScreen();
});

it('reaches grade entry offline from the saved roster', async () => {
  const route = { name: 'CourseEditor', params: { courseId: course.id, section: 'students' } };
  const { device } = await renderApp({ api, user: createTestStaff(api), route });
  await screen.findByText('Elena Novak');
  await act(async () => device.setNetwork('offline'));

  await pressButton(/Elena Novak/);
  await pressButton('Add grade');

  expect(await screen.findByLabelText('Assessment')).toBeOnTheScreen();
});
