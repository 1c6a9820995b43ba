import { courseTutors } from '../../src/db/schema/course-tutors.ts';
import { MAIL_DELAY_MS } from '../../src/features/notifications/notifications.rules.ts';
import { createSubmissionFixture } from './submission-factories.ts';

/** `createSubmissionFixture`, whose `staff` tutors the course. */
export async function createTutoredCourse(server) {
  const fixture = await createSubmissionFixture(server);
  const { course, staff, enrollment } = fixture;
  await server.database.insert(courseTutors).values({ courseId: course.id, userId: staff.id });
  async function recordGrade(values = {}) {
    const { body } = await staff.client
      .post(`/enrollments/${enrollment.id}/grades`)
      .send({ label: 'Swatch book', grade: 'B', ...values })
      .expect(201);
    return body;
  }
  return { ...fixture, recordGrade };
}

export async function listNotifications(user) {
  return (await user.client.get('/notifications').expect(200)).body.items;
}

export async function markAllRead(user) {
  const ids = (await listNotifications(user)).map(({ id }) => id);
  await user.client.post('/notifications/read').send({ ids }).expect(204);
}

/** Advances the server's clock and the job queue's by `durationMs`. */
export async function advanceJobTime(server, durationMs = MAIL_DELAY_MS) {
  server.clock.advanceTime(durationMs);
  await server.database.execute(
    `update graphile_worker._private_jobs set run_at = run_at - interval '${durationMs} ms'`,
  );
}

export async function runJobsAfter(server, durationMs = MAIL_DELAY_MS) {
  await advanceJobTime(server, durationMs);
  await server.runPendingJobs();
}
