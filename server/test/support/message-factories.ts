import { announcementRecipients, announcements } from '../../src/db/schema/announcements.ts';
import { comments } from '../../src/db/schema/comments.ts';
import { courseTutors } from '../../src/db/schema/course-tutors.ts';
import { questions } from '../../src/db/schema/questions.ts';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestMaterial,
} from './course-factories.ts';
import { createTestStaff, createTestStudent } from './user-factories.ts';

/** A course with a tutor, a material, a student and a classmate. */
export async function createClassFixture(server) {
  const { course, modules, student, enrollment } = await createEnrolledCourse(server, {
    moduleCount: 1,
    seatLimit: 2000,
  });
  const material = await createTestMaterial(server, { module: modules[0] });
  const staff = await createTestStaff(server);
  await server.database.insert(courseTutors).values({ courseId: course.id, userId: staff.id });
  const classmate = await createTestStudent(server, { fullName: 'Rohan Shah' });
  await createTestEnrollment(server, { course, student: classmate });
  const withdrawStudent = () =>
    student.client.patch(`/enrollments/${enrollment.id}`).send({ action: 'withdraw' }).expect(200);
  return { course, material, staff, student, enrollment, classmate, withdrawStudent };
}

/** A `createClassFixture` whose student has asked one question. */
export async function createQuestionFixture(server) {
  const fixture = await createClassFixture(server);
  const { course, material, student } = fixture;
  const sendQuestion = ({ client }, fields) =>
    client
      .post(`/materials/${material.id}/questions`)
      .send({ courseId: course.id, materialTitle: 'Old title', body: 'One night?', ...fields });
  const { body: question } = await sendQuestion(student, {
    pageNumber: 12,
    quotation: 'Leave it overnight.',
  }).expect(201);
  const path = `/questions/${question.id}`;
  const sendReply = ({ client }, body) => client.post(`${path}/comments`).send({ body });
  return { ...fixture, question, path, sendQuestion, sendReply };
}

export async function listItems({ client }, path) {
  return (await client.get(path).expect(200)).body.items;
}

/** Inserts a question with a reply, and an announcement to its student. */
export async function insertMessages({ database }, { course, student }) {
  const [question] = await database
    .insert(questions)
    .values({
      courseId: course.id,
      studentId: student.id,
      materialTitle: 'Darts',
      body: 'How deep?',
    })
    .returning();
  await database
    .insert(comments)
    .values({ questionId: question.id, authorRole: 'staff', body: 'About 3 cm, Zoë' });
  const [announcement] = await database
    .insert(announcements)
    .values({ courseId: course.id, body: 'Bring calico.', isCourseWide: false })
    .returning();
  await database
    .insert(announcementRecipients)
    .values({ announcementId: announcement.id, studentId: student.id });
  return { question, announcement };
}
