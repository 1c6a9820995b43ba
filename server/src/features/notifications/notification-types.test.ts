import { describe, expect, it } from 'vitest';
import { createTestEnrollment } from '../../../test/support/course-factories.ts';
import {
  createTutoredCourse,
  listNotifications,
} from '../../../test/support/notification-fixtures.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

describe('an enrollment', () => {
  async function createApplication() {
    const { course, staff } = await createTutoredCourse(server);
    const applicant = await createTestStudent(server, { fullName: 'Nia Kamau' });
    const { body } = await applicant.client.post('/enrollments').send({ courseId: course.id });
    return { staff, applicant, path: `/enrollments/${body.id}` };
  }

  it('notifies the tutors of an application, and no other staff', async () => {
    const otherStaff = await createTestStaff(server);

    const { staff, applicant } = await createApplication();

    expect(await listNotifications(staff)).toMatchObject([
      {
        type: 'application',
        actorName: 'Nia Kamau',
        readAt: null,
        enrollment: { status: 'applied' },
      },
    ]);
    expect(await listNotifications(otherStaff)).toEqual([]);
    expect(await listNotifications(applicant)).toEqual([]);
  });

  it.each([
    ['approve', 'enrollment_approved'],
    ['reject', 'enrollment_rejected'],
  ])('notifies the applicant of %s and resolves the application', async (action, type) => {
    const { staff, applicant, path } = await createApplication();

    await staff.client.patch(path).send({ action }).expect(200);

    expect(await listNotifications(applicant)).toMatchObject([
      { type, courseTitle: 'Pattern Cutting' },
    ]);
    expect(await listNotifications(staff)).toMatchObject([{ readAt: expect.any(String) }]);
  });

  it('gives a student nothing after the withdrawal notice', async () => {
    const { staff, student, enrollment, milestone } = await createTutoredCourse(server);

    await staff.client.patch(`/enrollments/${enrollment.id}`).send({ action: 'withdraw' });
    await staff.client.patch(`/milestones/${milestone.id}`).send({ dueWeek: 3 }).expect(200);

    expect(await listNotifications(student)).toMatchObject([
      { type: 'enrollment_withdrawn', hasCourseAccess: false },
    ]);
  });

  it('hides the text of an announcement from a withdrawn student', async () => {
    const { staff, student, enrollment, course } = await createTutoredCourse(server);
    await staff.client.post(`/courses/${course.id}/announcements`).send({ body: 'Studio 4A' });

    await staff.client.patch(`/enrollments/${enrollment.id}`).send({ action: 'withdraw' });

    expect((await listNotifications(student))[1]).toMatchObject({
      type: 'announcement',
      announcement: null,
    });
  });

  it('does not notify a student of their own withdrawal', async () => {
    const { student, enrollment } = await createTutoredCourse(server);

    await student.client
      .patch(`/enrollments/${enrollment.id}`)
      .send({ action: 'withdraw' })
      .expect(200);

    expect(await listNotifications(student)).toEqual([]);
  });
});

describe('a grade', () => {
  it('notifies its student and no classmate', async () => {
    const { course, student, recordGrade } = await createTutoredCourse(server);
    const classmate = await createTestStudent(server);
    await createTestEnrollment(server, { course, student: classmate });

    await recordGrade();

    expect(await listNotifications(student)).toMatchObject([
      { type: 'grade_recorded', academicRecord: { label: 'Swatch book', grade: 'B' } },
    ]);
    expect(await listNotifications(classmate)).toEqual([]);
  });

  it.each([
    [{ grade: 'A' }, 'grade_corrected'],
    [{ remarks: 'Well labelled' }, 'remarks_changed'],
    [{ grade: 'B', label: 'Swatches' }, 'grade_recorded'],
  ])('after the change %j has %s as its latest notification', async (changes, type) => {
    const { staff, student, recordGrade } = await createTutoredCourse(server);
    const { id } = await recordGrade();

    await staff.client.patch(`/grades/${id}`).send(changes).expect(200);

    expect((await listNotifications(student))[0]).toMatchObject({ type, academicRecord: changes });
  });

  it('is null in its notification after it is deleted', async () => {
    const { staff, student, recordGrade } = await createTutoredCourse(server);
    const { id } = await recordGrade();

    await staff.client.delete(`/grades/${id}`).expect(204);

    expect(await listNotifications(student)).toMatchObject([{ academicRecord: null }]);
  });
});

describe('a submission', () => {
  async function createGradedSubmission() {
    const fixture = await createTutoredCourse(server);
    const path = `/submissions/${(await fixture.submitWork()).body.id}`;
    await fixture.staff.client.patch(path).send({ grade: 'B' }).expect(200);
    await fixture.staff.client.post(`${path}/comments`).send({ body: 'Add ease' }).expect(201);
    return { ...fixture, path };
  }

  async function createReturnedSubmission() {
    const fixture = await createGradedSubmission();
    await fixture.staff.client.post(`${fixture.path}/return`).expect(200);
    return fixture;
  }

  it('notifies the tutor, and not the student of an unreturned review', async () => {
    const { staff, student } = await createGradedSubmission();

    expect(await listNotifications(staff)).toMatchObject([
      { type: 'submission', submission: { milestoneTitle: 'First toile' } },
    ]);
    expect(await listNotifications(student)).toEqual([]);
  });

  it('gives the student one notification for the returned comments and grade', async () => {
    const { student } = await createReturnedSubmission();

    expect(await listNotifications(student)).toMatchObject([
      { type: 'feedback', submission: { grade: 'B', commentCount: 1, replyId: null } },
    ]);
  });

  it('notifies the student of a grade that changes after the return', async () => {
    const { staff, student, path } = await createReturnedSubmission();

    await staff.client.patch(path).send({ grade: 'A' }).expect(200);

    expect((await listNotifications(student))[0].type).toBe('feedback_changed');
  });

  it.each([
    ['student', 'staff'],
    ['staff', 'student'],
  ])('notifies of a reply from the %s to the %s', async (author, recipient) => {
    const fixture = await createReturnedSubmission();

    const { body: reply } = await fixture[author].client
      .post(`${fixture.path}/comments`)
      .send({ body: 'How much?' });

    expect((await listNotifications(fixture[recipient]))[0]).toMatchObject({
      type: 'submission_reply',
      actorName: fixture[author].fullName,
      submission: { replyId: reply.id },
    });
  });

  it('leaves nothing of a deleted student in the notification of the tutor', async () => {
    const { staff, student } = await createGradedSubmission();

    await student.client.delete('/me').send({ confirmation: 'DELETE' }).expect(204);

    expect(await listNotifications(staff)).toMatchObject([{ actorName: null, submission: null }]);
  });
});
