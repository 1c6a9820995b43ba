import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createStudentWithRecords } from '../../../test/support/account-factories.ts';
import {
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
} from '../../../test/support/course-factories.ts';
import { waitForBlockedQueries } from '../../../test/support/database-locks.ts';
import { dumpDatabase } from '../../../test/support/dump-database.ts';
import { createTestFile, listMediaFiles } from '../../../test/support/file-factories.ts';
import { createTutoredCourse } from '../../../test/support/notification-fixtures.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { users } from '../../db/schema/users.ts';

const server = await startTestServer();

const deleteAccount = (user, confirmation = 'DELETE') =>
  user.client.delete('/me').send({ confirmation });

describe('DELETE /me', () => {
  it.each(['', 'delete', 'DELETE ME'])('refuses the confirmation %j', async (confirmation) => {
    const student = await createTestStudent(server);

    await deleteAccount(student, confirmation).expect(400);

    expect((await student.client.get('/me')).status).toBe(200);
  });

  it('leaves no id, name, email, phone or text of the user in the database', async () => {
    const { student } = await createStudentWithRecords(server);
    const personalValues = [
      student.id,
      student.email,
      'Zoë',
      'marchetti',
      '7946 0958',
      'Add ease',
      'Wrap dress',
    ];
    const findPersonalValues = async () => {
      const dump = await dumpDatabase(server.config.DATABASE_URL);
      return personalValues.filter((value) => dump.includes(value));
    };
    expect(await findPersonalValues()).toHaveLength(7);

    await deleteAccount(student).expect(204);

    expect(await findPersonalValues()).toEqual([]);
  });

  it('removes the pending notification mail job of the user', async () => {
    const { student, recordGrade } = await createTutoredCourse(server);
    await recordGrade();

    await deleteAccount(student).expect(204);

    expect(await dumpDatabase(server.config.DATABASE_URL)).not.toContain(student.id);
  });

  it('deletes the photo, work files and unattached uploads', async () => {
    const { student } = await createStudentWithRecords(server);
    await createTestFile(server, { uploaderId: student.id });

    await deleteAccount(student);
    await server.runPendingJobs();

    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('keeps the records and files of another student', async () => {
    const { student, photo } = await createStudentWithRecords(server);

    await deleteAccount((await createStudentWithRecords(server)).student);
    await server.runPendingJobs();

    expect((await student.client.get('/dashboard')).body.grades).toHaveLength(1);
    expect((await student.client.get(`/files/${photo.key}`)).status).toBe(200);
  });

  it.each(['applied', 'active', 'completed', 'rejected'])(
    'withdraws an enrollment with status %s and holds no seat for it',
    async (status) => {
      const course = await createTestCourse(server);
      const student = await createTestStudent(server);
      await createTestEnrollment(server, { course, student, status });

      await deleteAccount(student);

      expect(
        await server.database.query.enrollments.findMany({ with: { course: true } }),
      ).toMatchObject([{ status: 'withdrawn', studentId: null, course: { seatsTaken: 0 } }]);
    },
  );

  it('frees the seats of concurrent approvals', async () => {
    const staff = await createTestStaff(server);
    const course = await createTestCourse(server);

    await Promise.all(
      Array.from({ length: 8 }, async () => {
        const student = await createTestStudent(server);
        const { id } = await createTestEnrollment(server, { course, student, status: 'applied' });
        const approval = staff.client.patch(`/enrollments/${id}`).send({ action: 'approve' });
        await Promise.all([approval, deleteAccount(student).expect(204)]);
      }),
    );

    expect((await staff.client.get(`/courses/${course.id}`)).body.seatsTaken).toBe(0);
  });

  it('keeps a staff member’s course with its cover', async () => {
    const staff = await createTestStaff(server);
    const cover = await createTestFile(server, { uploaderId: staff.id, purpose: 'cover' });
    await createTestCourse(server, { createdBy: staff.id, coverKey: cover.key });

    await deleteAccount(staff).expect(204);
    await server.runPendingJobs();

    expect((await server.visitorClient.get(`/files/${cover.key}`)).status).toBe(200);
  });

  it('keeps the grades that a staff member recorded', async () => {
    const staff = await createTestStaff(server);
    const enrollment = await createTestEnrollment(server, {
      course: await createTestCourse(server),
    });
    await createTestGrade(server, { enrollment, recordedBy: staff.id });

    await deleteAccount(staff).expect(204);

    expect(await server.database.query.academicRecords.findMany()).toMatchObject([
      { recordedBy: null },
    ]);
  });

  it.each([
    ['post', '/projects', { title: 'Linen capsule', discipline: 'fashion' }],
    ['post', '/enrollments', {}],
    ['patch', '/portfolio', { title: 'Cloth' }],
    ['get', '/portfolio', {}],
  ])('returns 401 for a concurrent %s %s', async (method, path, body) => {
    const { id: courseId } = await createTestCourse(server);
    const { id, client } = await createTestStudent(server);

    const { pendingResponse } = await server.database.transaction(async (transaction) => {
      await transaction.delete(users).where(eq(users.id, id));
      const pendingResponse = Promise.resolve(client[method](path).send({ courseId, ...body }));
      await waitForBlockedQueries(server, 1);
      return { pendingResponse };
    });

    expect((await pendingResponse).status).toBe(401);
  });

  it('returns account_deleted for a later refresh', async () => {
    const { refreshToken, ...student } = await createTestStudent(server);
    await deleteAccount(student);

    const response = await server.visitorClient.post('/auth/refresh').send({ refreshToken });

    expect(response.status).toBe(401);
    expect(response.body.code).toBe('account_deleted');
  });
});
