import { beforeEach, expect, it } from 'vitest';
import { createEnrolledCourse, createTestGrade } from '../../../test/support/course-factories.ts';
import { createReviewFixture } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
const RECORDED_AT = '2020-03-02T09:00:00.000Z';
let colleague, student, enrollment, path;

beforeEach(async () => {
  const author = await createTestStaff(server, { fullName: 'Ines Duarte' });
  colleague = await createTestStaff(server, { fullName: 'Marc Oduya' });
  ({ student, enrollment } = await createEnrolledCourse(server));
  const values = { enrollment, recordedBy: author.id, recordedAt: new Date(RECORDED_AT) };
  path = `/grades/${(await createTestGrade(server, values)).id}`;
});

const correctGrade = (changes) => colleague.client.patch(path).send(changes).expect(200);

async function getReport({ id } = enrollment) {
  const request = colleague.client.get(`/enrollments/${id}/report?today=2027-06-01`);
  return (await request.expect(200)).body;
}

it('keeps a corrected value with its author, its date and who replaced it', async () => {
  await correctGrade({ grade: 'D' });

  expect((await getReport()).gradeRevisions).toMatchObject([
    {
      grade: 'B',
      recordedByName: 'Ines Duarte',
      recordedAt: RECORDED_AT,
      replacedByName: 'Marc Oduya',
      isDeletion: false,
    },
  ]);
});

it.each([
  [{ grade: 'D' }, 'Marc Oduya'],
  [{ grade: 'B', label: 'First toile' }, 'Ines Duarte'],
])('after the correction %j, names %s as the author', async (changes, expectedName) => {
  expect((await correctGrade(changes)).body.recordedByName).toBe(expectedName);
});

it('dates a second value by the correction that set it', async () => {
  await correctGrade({ grade: 'D' });
  await correctGrade({ grade: 'C' });

  const [second, first] = (await getReport()).gradeRevisions;

  expect(second).toMatchObject({ grade: 'D', recordedAt: first.replacedAt });
});

it('stores one revision for a repeated correction', async () => {
  await correctGrade({ grade: 'D' });
  await correctGrade({ grade: 'D' });

  expect((await getReport()).gradeRevisions).toHaveLength(1);
});

it('keeps a deleted grade', async () => {
  await colleague.client.delete(path).expect(204);

  expect((await getReport()).gradeRevisions).toMatchObject([
    { label: 'Toile fitting', grade: 'B', replacedByName: 'Marc Oduya', isDeletion: true },
  ]);
});

it('keeps the earlier grade of a returned submission', async () => {
  const review = await createReviewFixture(server);
  await review.staff.client.patch(review.path).send({ grade: 'A' }).expect(200);
  await review.staff.client.post(`${review.path}/return`).expect(200);

  await colleague.client.patch(review.path).send({ grade: 'C' }).expect(200);

  expect((await getReport(review.enrollment)).gradeRevisions).toMatchObject([
    { grade: 'A', replacedByName: 'Marc Oduya' },
  ]);
});

it('returns 403 when a student requests their own report', async () => {
  await student.client.get(`/enrollments/${enrollment.id}/report?today=2027-06-01`).expect(403);
});
