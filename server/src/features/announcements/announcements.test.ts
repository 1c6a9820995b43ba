import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { buildBulkEnrollmentStatement } from '../../../test/support/bulk-enrollments.ts';
import {
  createEnrolledCourse,
  createTestEnrollment,
} from '../../../test/support/course-factories.ts';
import { createClassFixture, listItems } from '../../../test/support/message-factories.ts';
import { runJobsAfter } from '../../../test/support/notification-fixtures.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { enrollments } from '../../db/schema/enrollments.ts';

const server = await startTestServer();

async function createFixture() {
  const fixture = await createClassFixture(server);
  const listPath = `/courses/${fixture.course.id}/announcements`;
  async function sendAnnouncement(fields) {
    const { body } = await fixture.staff.client
      .post(listPath)
      .send({ body: 'Studio 4A.', ...fields })
      .expect(201);
    return { ...body, path: `/announcements/${body.id}` };
  }
  return { ...fixture, listPath, sendAnnouncement };
}

describe('an announcement to a course', () => {
  it('notifies its students with its text', async () => {
    const { classmate, sendAnnouncement } = await createFixture();

    await sendAnnouncement();

    expect(await listItems(classmate, '/notifications')).toMatchObject([
      { type: 'announcement', actorName: 'Ines Duarte', announcement: { body: 'Studio 4A.' } },
    ]);
  });

  it('is mailed as text to the students who are still enrolled', async () => {
    const { classmate, sendAnnouncement, withdrawStudent } = await createFixture();
    await sendAnnouncement({ body: 'Bring <b>calico</b>.' });
    await withdrawStudent();

    await runJobsAfter(server);

    expect(server.sentMail).toMatchObject([
      {
        to: { address: classmate.email },
        subject: 'Pattern Cutting: An announcement from Ines Duarte',
        html: expect.stringContaining('Bring &lt;b&gt;calico&lt;/b&gt;.'),
      },
    ]);
  });

  it('is readable by a student who joins later', async () => {
    const { course, sendAnnouncement } = await createFixture();
    await sendAnnouncement();
    const student = await createTestStudent(server);

    await createTestEnrollment(server, { course, student });

    expect(await listItems(student, '/announcements')).toMatchObject([{ body: 'Studio 4A.' }]);
  });

  it('does not reach a withdrawn student', async () => {
    const { student, sendAnnouncement, withdrawStudent } = await createFixture();
    await withdrawStudent();

    await sendAnnouncement();

    expect(await listItems(student, '/announcements')).toEqual([]);
    expect(await listItems(student, '/notifications')).toEqual([]);
  });

  it("remains without a name after its author's account is deleted", async () => {
    const { staff, student, sendAnnouncement } = await createFixture();
    await sendAnnouncement();

    await staff.client.delete('/me').send({ confirmation: 'DELETE' }).expect(204);

    expect(await listItems(student, '/announcements')).toMatchObject([{ authorName: null }]);
  });

  it('is deleted with its notifications', async () => {
    const { staff, student, sendAnnouncement } = await createFixture();
    const { path } = await sendAnnouncement();

    await staff.client.delete(path).expect(204);

    expect(await listItems(student, '/announcements')).toEqual([]);
    expect(await listItems(student, '/notifications')).toEqual([]);
  });
});

describe('an announcement to chosen students', () => {
  it('reaches no classmate', async () => {
    const { classmate, enrollment, listPath, sendAnnouncement } = await createFixture();
    const { path } = await sendAnnouncement({ enrollmentIds: [enrollment.id] });

    await classmate.client.post(`${path}/seen`).send({ version: 1 }).expect(404);

    expect(await listItems(classmate, listPath)).toEqual([]);
    expect(await listItems(classmate, '/announcements')).toEqual([]);
    expect(await listItems(classmate, '/notifications')).toEqual([]);
  });

  it('tells a recipient nothing about the others', async () => {
    const { student, classmate, sendAnnouncement } = await createFixture();
    const rows = await server.database.select().from(enrollments);
    const { path } = await sendAnnouncement({ enrollmentIds: rows.map(({ id }) => id) });

    await classmate.client.post(`${path}/seen`).send({ version: 1 }).expect(204);

    expect(await listItems(student, '/announcements')).toMatchObject([
      { recipientCount: 1, seenCount: 0 },
    ]);
  });

  it("ignores another course's enrollment", async () => {
    const { sendAnnouncement } = await createFixture();
    const { student, enrollment } = await createEnrolledCourse(server);

    await sendAnnouncement({ enrollmentIds: [enrollment.id] });

    expect(await listItems(student, '/announcements')).toEqual([]);
  });

  it('is refused without any', async () => {
    const { staff, listPath } = await createFixture();

    const { status } = await staff.client.post(listPath).send({ body: 'Late', enrollmentIds: [] });

    expect(status).toBe(400);
  });
});

describe('seenCount', () => {
  it('counts a student who opened the announcement, and names the one who has not', async () => {
    const { staff, student, listPath, sendAnnouncement } = await createFixture();
    const { path } = await sendAnnouncement();

    await student.client.post(`${path}/seen`).send({ version: 1 });

    expect(await listItems(staff, listPath)).toMatchObject([{ seenCount: 1, recipientCount: 2 }]);
    expect(await listItems(staff, `${path}/recipients`)).toMatchObject([
      { fullName: 'Asha Verma', isSeen: true },
      { fullName: 'Rohan Shah', isSeen: false },
    ]);
  });

  it('counts a student who read the notification', async () => {
    const { staff, student, listPath, sendAnnouncement } = await createFixture();
    await sendAnnouncement();
    const [{ id }] = await listItems(student, '/notifications');

    await student.client.post('/notifications/read').send({ ids: [id] });

    expect(await listItems(staff, listPath)).toMatchObject([{ seenCount: 1 }]);
  });

  it('restarts after a correction, which notifies again', async () => {
    const { staff, student, classmate, listPath, sendAnnouncement } = await createFixture();
    const { path } = await sendAnnouncement();
    const [{ id }] = await listItems(student, '/notifications');
    await student.client.post('/notifications/read').send({ ids: [id] });

    await staff.client.patch(path).send({ body: 'Studio 4B.' }).expect(200);
    await classmate.client.post(`${path}/seen`).send({ version: 1 }).expect(204);

    expect(await listItems(staff, listPath)).toMatchObject([{ version: 2, seenCount: 0 }]);
    expect(await listItems(student, '/notifications')).toMatchObject([
      { readAt: null, announcement: { body: 'Studio 4B.' } },
    ]);
  });
});

it.each([
  ['a course', () => undefined],
  ['chosen students', (rows) => rows.map(({ id }) => id)],
])('sends to %s with as many statements for 1,000 students as for 2', async (_name, getIds) => {
  const { course, sendAnnouncement } = await createFixture();
  async function measureAnnouncement() {
    const enrollmentIds = getIds(await server.database.select().from(enrollments));
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    const { recipientCount } = await sendAnnouncement({ enrollmentIds });
    const statementCount = querySpy.mock.calls.length;
    querySpy.mockRestore();
    return { recipientCount, statementCount };
  }
  const { statementCount } = await measureAnnouncement();

  await server.database.execute(
    buildBulkEnrollmentStatement({ course, status: 'active', studentCount: 998 }),
  );

  expect(await measureAnnouncement()).toEqual({ recipientCount: 1000, statementCount });
});
