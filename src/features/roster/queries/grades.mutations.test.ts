import { waitFor } from '@testing-library/react-native';
import { getVersionsOptions } from '@/queries/submissions/submissions';
import {
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMilestone,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { createTestSubmission } from '@dev/testing/submission-factories';
import { deleteGrade, updateGrade } from './grades.mutations';

it.each([
  ['correction', updateGrade, 'B'],
  ['deletion', deleteGrade, null],
])('refetches a submission after the %s of its grade', async (_name, definition, grade) => {
  const api = createTestApi();
  const course = createTestCourse(api);
  const student = createTestStudent(api);
  const enrollment = createTestEnrollment(api, { student, course });
  const milestone = createTestMilestone(api, { course, requiresSubmission: true });
  const submission = createTestSubmission(api, { milestone, student, grade: 'D' });
  const record = createTestGrade(api, { enrollment, milestoneId: milestone.id, grade: 'D' });
  const session = await openTestSession({ api, user: createTestStaff(api) });
  const fetchVersions = () =>
    session.cache.queryClient.fetchQuery({
      ...getVersionsOptions(session, submission),
      staleTime: Infinity,
    });
  await fetchVersions();
  api.database.submissions.updateRow(submission.id, { grade });

  await session.mutationQueue.enqueueMutation(definition, {
    courseId: course.id,
    studentName: student.fullName,
    record,
    changes: { grade },
    expectedValues: { grade: 'D' },
  });

  await waitFor(async () => expect(await fetchVersions()).toMatchObject([{ grade }]));
});
