import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestMaterial,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

const body = '## Áo dài\n\n- Pin the side-seam first.';
const bodyHash = '7fb157b1058479b12994c549151a0884';

async function createCourseWithLesson() {
  const { course, modules, student } = await createEnrolledCourse(server);
  const lesson = await createTestMaterial(server, { module: modules[0], body });
  const milestone = await createTestMilestone(server, { course, moduleId: modules[0].id });
  const getPart = (part) => student.client.get(`/courses/${course.id}/${part}`);
  const completeModule = () => student.client.post(`/modules/${modules[0].id}/complete`);
  return { course, modules, lesson, milestone, getPart, completeModule };
}

describe('the outline', () => {
  it('describes a lesson without its body', async () => {
    const { getPart } = await createCourseWithLesson();

    const response = await getPart('outline');

    expect(response.body.modules[0].materials).toMatchObject([
      { body: null, bodyHash, wordCount: 6 },
    ]);
  });

  it('is unchanged by a completion', async () => {
    const { getPart, completeModule } = await createCourseWithLesson();
    const { headers } = await getPart('outline');
    await completeModule();

    const response = await getPart('outline').set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });
});

it('lists only the completed modules and milestones in the state', async () => {
  const { course, modules, milestone, getPart, completeModule } = await createCourseWithLesson();
  await createTestMilestone(server, { course });
  await completeModule();

  const response = await getPart('state');

  expect(response.body).toMatchObject({
    enrollment: { progressPct: 50 },
    completedModules: [{ id: modules[0].id, completedAt: expect.any(String) }],
    completedMilestones: [{ id: milestone.id, completedAt: expect.any(String) }],
  });
});

describe('lessons', () => {
  it('returns the requested bodies, except those of another course', async () => {
    const { lesson, getPart } = await createCourseWithLesson();
    const other = await createCourseWithLesson();

    const response = await getPart(`lessons?ids=${lesson.id},${other.lesson.id}`);

    expect(response.body.items).toEqual([{ id: lesson.id, bodyHash, body }]);
  });

  it.each([
    ['31 ids', Array.from({ length: 31 }, () => randomUUID()).join()],
    ['a malformed id', 'darts'],
    ['no id', ''],
  ])('refuses %s', async (_description, ids) => {
    const { getPart } = await createCourseWithLesson();

    expect((await getPart(`lessons?ids=${ids}`)).body.code).toBe('invalid_input');
  });
});

it.each(['outline', 'state', 'lessons'])('refuses the %s without an enrollment', async (part) => {
  const { course, lesson } = await createCourseWithLesson();
  const { client } = await createTestStudent(server);

  const response = await client.get(`/courses/${course.id}/${part}?ids=${lesson.id}`);

  expect(response.body.code).toBe('not_enrolled');
});
