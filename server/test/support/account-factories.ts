import { milestoneProgress } from '../../src/db/schema/enrollments.ts';
import { gradeRevisions } from '../../src/db/schema/grade-revisions.ts';
import { notifications } from '../../src/db/schema/notifications.ts';
import { portfolioItems, portfolios, portfolioSections } from '../../src/db/schema/portfolios.ts';
import { checkboxStates, materialPositions, notes } from '../../src/db/schema/study.ts';
import {
  createEnrolledCourse,
  createTestGrade,
  createTestMaterial,
  createTestMilestone,
} from './course-factories.ts';
import { createTestFile } from './file-factories.ts';
import { insertMessages } from './message-factories.ts';
import { createTestProject, createTestWorkItem } from './project-factories.ts';
import { createReturnedSubmission } from './submission-factories.ts';

async function insertStudyRecords(server, { course, modules: [module], student, enrollment }) {
  const { id: materialId, title: materialTitle } = await createTestMaterial(server, { module });
  await student.client.post(`/modules/${module.id}/complete`).expect(200);
  const milestone = await createTestMilestone(server, { course });
  await server.database
    .insert(milestoneProgress)
    .values({ enrollmentId: enrollment.id, milestoneId: milestone.id });
  const grade = await createTestGrade(server, { enrollment, remarks: 'Well fitted, Zoë' });
  await server.database
    .insert(gradeRevisions)
    .values({ ...grade, gradeId: grade.id, grade: 'C', replacedAt: grade.recordedAt });
  await server.database.insert(notifications).values({
    userId: student.id,
    type: 'grade_recorded',
    subjectId: grade.id,
    courseId: course.id,
    createdAt: grade.recordedAt,
  });
  await server.database.insert(notes).values({
    ownerId: student.id,
    courseId: course.id,
    materialId,
    materialTitle,
    body: 'Add ease',
  });
  await server.database.insert(checkboxStates).values({
    userId: student.id,
    materialId,
    itemKey: 'press',
    isChecked: true,
    updatedAt: new Date(),
  });
  await server.database
    .insert(materialPositions)
    .values({ userId: student.id, materialId, position: 0.5, viewedAt: new Date() });
}

async function insertWork(server, owner) {
  const file = await createTestFile(server, { uploaderId: owner.id, content: 'work bytes' });
  const project = await createTestProject(server, { owner });
  const item = await createTestWorkItem(server, {
    project,
    fileKey: file.key,
    caption: 'Wrap dress',
  });
  const [portfolio] = await server.database
    .insert(portfolios)
    .values({ ownerId: owner.id, title: 'Work by Zoë' })
    .returning();
  await server.database
    .insert(portfolioItems)
    .values({ portfolioId: portfolio.id, itemId: item.id, order: 0 });
  await server.database
    .insert(portfolioSections)
    .values({ portfolioId: portfolio.id, title: 'Summer', order: 0 });
  return item;
}

/** Inserts an enrolled student with a photo and one record of every kind that a student can own. */
export async function createStudentWithRecords(server) {
  const enrolledCourse = await createEnrolledCourse(server);
  const { student } = enrolledCourse;
  const photo = await createTestFile(server, { uploaderId: student.id, content: 'photo bytes' });
  await student.client
    .patch('/me')
    .send({ fullName: 'Zoë Marchetti', phone: '020 7946 0958', photoKey: photo.key })
    .expect(200);
  await insertStudyRecords(server, enrolledCourse);
  await insertMessages(server, enrolledCourse);
  await createReturnedSubmission(server, enrolledCourse);
  return { ...enrolledCourse, photo, item: await insertWork(server, student) };
}
