import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { selectStudentIds } from './recipients.ts';
import { recordNotification } from './record-notification.ts';

const server = await startTestServer();

async function createFixture() {
  const { course, student } = await createEnrolledCourse(server);
  const staff = await createTestStaff(server);
  const defaults = {
    type: 'question_reply',
    subjectId: randomUUID(),
    courseId: course.id,
    actorId: staff.id,
    recipientIds: selectStudentIds(course.id),
  };
  const recordReply = (values) =>
    server.database.transaction((transaction) =>
      recordNotification(transaction, { ...defaults, createdAt: server.clock.now(), ...values }),
    );
  return { course, student, staff, recordReply };
}

const listRows = () => server.database.select().from(notifications);

it('skips the actor and a withdrawn student', async () => {
  const { course, student, staff, recordReply } = await createFixture();
  const withdrawn = await createTestEnrollment(server, { course, status: 'withdrawn' });

  await recordReply({ recipientIds: [staff.id, student.id, withdrawn.studentId] });

  expect(await listRows()).toMatchObject([{ userId: student.id, actorId: staff.id }]);
});

it('replaces an unread notification of the same subject with one that has a new id', async () => {
  const { recordReply } = await createFixture();
  await recordReply();
  const [{ id }] = await listRows();

  await recordReply();

  expect(await listRows()).toEqual([expect.not.objectContaining({ id })]);
});

it('keeps a read notification of the same subject', async () => {
  const { recordReply } = await createFixture();
  await recordReply();
  await server.database.update(notifications).set({ readAt: new Date() });

  await recordReply();

  expect(await listRows()).toHaveLength(2);
});
