import { randomUUID } from 'node:crypto';
import { comments } from '../../src/db/schema/comments.ts';
import { submissionItems, submissions } from '../../src/db/schema/submissions.ts';
import { createEnrolledCourse, createTestMilestone } from './course-factories.ts';
import { createTestFile } from './file-factories.ts';
import { createTestStaff } from './user-factories.ts';

/** Inserts version 1 with one image, whose stored bytes are `content`. */
export async function createTestSubmission(server, { milestone, enrollment, content, ...values }) {
  const file = await createTestFile(server, { uploaderId: enrollment.studentId, content });
  const [submission] = await server.database
    .insert(submissions)
    .values({
      milestoneId: milestone.id,
      enrollmentId: enrollment.id,
      version: 1,
      submittedAt: new Date(),
      receivedAt: new Date(),
      ...values,
    })
    .returning();
  const items = await server.database
    .insert(submissionItems)
    .values({ submissionId: submission.id, order: 0, fileKey: file.key })
    .returning();
  return { ...submission, items };
}

async function createTestComment(server, { submission, author, ...values }) {
  const defaults = { authorId: author.id, authorRole: author.role, body: 'Let this seam out.' };
  const [comment] = await server.database
    .insert(comments)
    .values({ ...defaults, submissionId: submission.id, ...values })
    .returning();
  return comment;
}

/**
 * Creates an enrolled student and a milestone that is due on 14 March 2027 at 17:00 in Kolkata
 * (11:30 UTC). `submitWork` sends the student's request with `file`, unless `body` has `items`.
 */
export async function createSubmissionFixture(server) {
  const enrolledCourse = await createEnrolledCourse(server, { timeZone: 'Asia/Kolkata' });
  const { course, student } = enrolledCourse;
  const staff = await createTestStaff(server);
  const file = await createTestFile(server, { uploaderId: student.id });
  const { body: milestone } = await staff.client
    .post(`/courses/${course.id}/milestones`)
    .send({ title: 'First toile', dueWeek: 2, dueTime: '17:00', requiresSubmission: true })
    .expect(201);
  const submitWork = (body = {}) =>
    student.client
      .post(`/milestones/${milestone.id}/submissions`)
      .send({ id: randomUUID(), items: [{ fileKey: file.key }], ...body });
  return { ...enrolledCourse, staff, file, milestone, submitWork };
}

/** Adds an unreviewed submission to `createSubmissionFixture`. `path` is its route. */
export async function createReviewFixture(server) {
  const fixture = await createSubmissionFixture(server);
  const { body: submission } = await fixture.submitWork().expect(201);
  return { ...fixture, submission, path: `/submissions/${submission.id}` };
}

/** Inserts a milestone and a returned submission, on which `student` has commented. */
export async function createReturnedSubmission(server, { course, enrollment, student }) {
  const milestone = await createTestMilestone(server, { course, requiresSubmission: true });
  const submission = await createTestSubmission(server, {
    milestone,
    enrollment,
    content: 'submitted bytes',
    returnedAt: new Date(),
  });
  const comment = await createTestComment(server, { submission, author: student });
  return { ...submission, comments: [comment] };
}
