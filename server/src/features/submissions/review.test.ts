import { describe, expect, it } from 'vitest';
import { createReviewFixture } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

async function returnWithGrade(staff, { id }, grade) {
  await staff.client.patch(`/submissions/${id}`).send({ grade }).expect(200);
  await staff.client.post(`/submissions/${id}/return`).expect(200);
}

async function listGrades(student) {
  return (await student.client.get('/dashboard')).body.grades;
}

it('records the grade with its milestone and the name of who graded', async () => {
  const { student, staff, milestone, path } = await createReviewFixture(server);
  const colleague = await createTestStaff(server, { fullName: 'Omar Haddad' });
  await staff.client.patch(path).send({ grade: 'B' });

  await colleague.client.post(`${path}/return`).expect(200);

  expect(await listGrades(student)).toMatchObject([
    { milestoneId: milestone.id, label: 'First toile', grade: 'B', recordedByName: 'Ines Duarte' },
  ]);
});

it('records no grade for a return that only requests another version', async () => {
  const { student, staff, path } = await createReviewFixture(server);
  await staff.client.patch(path).send({ isRevisionRequested: true });

  await staff.client.post(`${path}/return`).expect(200);

  expect((await student.client.get(path)).body.isRevisionRequested).toBe(true);
  expect(await listGrades(student)).toEqual([]);
});

it('records one grade for concurrent returns', async () => {
  const { student, staff, path } = await createReviewFixture(server);
  await staff.client.patch(path).send({ grade: 'B' });

  await Promise.all([1, 2, 3].map(() => staff.client.post(`${path}/return`).expect(200)));

  expect(await listGrades(student)).toHaveLength(1);
});

it('keeps the comments of two concurrent reviews, and refuses one of their grades', async () => {
  const { staff, path } = await createReviewFixture(server);
  async function sendReview({ client }, grade) {
    await client.post(`${path}/comments`).send({ body: grade }).expect(201);
    return (await client.patch(path).send({ grade, expectedValues: { grade: null } })).status;
  }
  const colleague = await createTestStaff(server);

  const statuses = await Promise.all([sendReview(staff, 'A'), sendReview(colleague, 'C')]);

  expect(statuses.sort()).toEqual([200, 409]);
  expect((await staff.client.get(path)).body.comments).toHaveLength(2);
});

describe("a return that has not seen a colleague's grade", () => {
  async function createStaleReview() {
    const fixture = await createReviewFixture(server);
    const colleague = await createTestStaff(server);
    await colleague.client.patch(fixture.path).send({ grade: 'A' }).expect(200);
    const sendReturn = (body) => fixture.staff.client.post(`${fixture.path}/return`).send(body);
    return { ...fixture, sendReturn };
  }

  it.each(['B', null])('is refused when it expects the grade %s', async (grade) => {
    const { student, path, sendReturn } = await createStaleReview();

    const { body } = await sendReturn({ grade, expectedValues: { grade } });

    expect(body).toMatchObject({ code: 'edit_conflict', currentRecord: { grade: 'A' } });
    expect((await student.client.get(path)).body.returnedAt).toBeNull();
  });

  it('is refused after the colleague has returned the review', async () => {
    const { sendReturn } = await createStaleReview();
    await sendReturn().expect(200);

    const { body } = await sendReturn({ grade: 'B', expectedValues: { grade: 'B' } });

    expect(body.code).toBe('edit_conflict');
  });

  it('records its own grade once it expects the saved one', async () => {
    const { student, sendReturn } = await createStaleReview();

    await sendReturn({ grade: 'B', expectedValues: { grade: 'A' } }).expect(200);

    expect(await listGrades(student)).toMatchObject([{ grade: 'B' }]);
  });
});

it('names the record that shares the grade', async () => {
  const { student, staff, submission, path } = await createReviewFixture(server);

  await returnWithGrade(staff, submission, 'C');

  const [record] = await listGrades(student);
  expect((await staff.client.get(path)).body.academicRecordId).toBe(record.id);
});

it("corrects the record with a newer version's grade, and keeps the older review", async () => {
  const { student, staff, submission, path, submitWork } = await createReviewFixture(server);
  await returnWithGrade(staff, submission, 'C');

  await returnWithGrade(staff, (await submitWork()).body, 'A');

  expect(await listGrades(student)).toMatchObject([{ grade: 'A' }]);
  expect((await student.client.get(path)).body.grade).toBe('C');
});

it("does not replace a newer version's grade with an older one", async () => {
  const { student, staff, submission, submitWork } = await createReviewFixture(server);
  await returnWithGrade(staff, (await submitWork()).body, 'A');

  await returnWithGrade(staff, submission, 'C');

  expect(await listGrades(student)).toMatchObject([{ grade: 'A' }]);
});

it('corrects a record that grade entry created for the milestone', async () => {
  const { student, staff, enrollment, milestone, submission } = await createReviewFixture(server);
  const record = { label: 'Toile', remarks: 'Seen in class', milestoneId: milestone.id };
  await staff.client.post(`/enrollments/${enrollment.id}/grades`).send({ ...record, grade: 'D' });

  await returnWithGrade(staff, submission, 'B');

  expect(await listGrades(student)).toMatchObject([{ ...record, grade: 'B' }]);
});

it("refuses a record for another course's milestone", async () => {
  const { staff, enrollment } = await createReviewFixture(server);
  const { milestone } = await createReviewFixture(server);

  const { body } = await staff.client
    .post(`/enrollments/${enrollment.id}/grades`)
    .send({ label: 'Toile', grade: 'D', milestoneId: milestone.id });

  expect(body.fieldErrors).toEqual({ milestoneId: 'invalid' });
});

it('corrects the record when a returned grade changes', async () => {
  const { student, staff, submission, path } = await createReviewFixture(server);
  await returnWithGrade(staff, submission, 'C');

  await staff.client.patch(path).send({ grade: 'B' }).expect(200);

  expect(await listGrades(student)).toMatchObject([{ grade: 'B' }]);
});

it('keeps a later resit, as the latest grade, when a returned grade changes', async () => {
  const { student, staff, enrollment, milestone, submission, path } =
    await createReviewFixture(server);
  await returnWithGrade(staff, submission, 'F');
  server.clock.advanceTime(1000);
  const resit = { label: 'Resit', grade: 'B', milestoneId: milestone.id };
  await staff.client.post(`/enrollments/${enrollment.id}/grades`).send(resit).expect(201);

  await staff.client.patch(path).send({ grade: 'E' }).expect(200);

  expect(await listGrades(student)).toMatchObject([resit, { label: 'First toile', grade: 'E' }]);
});

it('keeps a returned grade after its record has moved to another assessment', async () => {
  const { student, staff, submission, path } = await createReviewFixture(server);
  await returnWithGrade(staff, submission, 'C');
  const [{ id }] = await listGrades(student);
  await staff.client.patch(`/grades/${id}`).send({ label: 'Term', milestoneId: null }).expect(200);

  await staff.client.patch(`/grades/${id}`).send({ grade: 'A' }).expect(200);

  expect((await student.client.get(path)).body.grade).toBe('C');
});

it.each([
  ['patch', 'A'],
  ['delete', null],
])('applies a %s of the record to the returned submission', async (method, expectedGrade) => {
  const { student, staff, submission, path } = await createReviewFixture(server);
  await returnWithGrade(staff, submission, 'C');
  const [record] = await listGrades(student);

  await staff.client[method](`/grades/${record.id}`).send({ grade: 'A' });

  expect((await student.client.get(path)).body.grade).toBe(expectedGrade);
});

it('refuses to clear a returned grade', async () => {
  const { staff, submission, path } = await createReviewFixture(server);
  await returnWithGrade(staff, submission, 'C');

  const { body } = await staff.client.patch(path).send({ grade: null });

  expect(body.code).toBe('grade_already_returned');
});

it('refuses a return to a withdrawn student', async () => {
  const { student, staff, enrollment, path } = await createReviewFixture(server);
  await student.client.patch(`/enrollments/${enrollment.id}`).send({ action: 'withdraw' });

  expect((await staff.client.post(`${path}/return`)).body.code).toBe('enrollment_not_approved');
});
