import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestEnrollment,
  createTestMaterial,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

async function listTitles(query, client = server.visitorClient) {
  const response = await client.get('/courses').query(query);
  return response.body.items.map(({ title }) => title);
}

describe('GET /courses', () => {
  it('is empty in a new database', async () => {
    const response = await server.visitorClient.get('/courses');

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it("returns each course's own seats, module count and cover", async () => {
    const cover = await createTestFile(server, { purpose: 'cover', thumbhash: '1QcSHQ' });
    const { course } = await createEnrolledCourse(server, { coverKey: cover.key });
    await createEnrolledCourse(server, { title: 'Tailoring', moduleCount: 3 });

    const response = await server.visitorClient.get('/courses');

    expect(response.body.items[0]).toEqual({
      id: course.id,
      title: 'Pattern Cutting',
      discipline: 'fashion',
      level: 'foundation',
      description: 'Draft and fit a bodice block.',
      durationWeeks: 12,
      coverKey: cover.key,
      coverThumbhash: '1QcSHQ',
      intakeDate: '2027-03-01',
      seatLimit: 20,
      seatsTaken: 1,
      timeZone: null,
      seatsLeft: 19,
      moduleCount: 2,
      published: true,
      createdBy: null,
    });
  });

  it.each([
    [{ discipline: '', q: '' }, ['100% Wool', 'Café Interiors', 'pattern_cutting']],
    [{ discipline: 'interior' }, ['Café Interiors']],
    [{ q: ' interiors CAFE ' }, ['Café Interiors']],
    [{ discipline: 'fashion', q: 'cafe' }, []],
    [{ q: '%' }, ['100% Wool']],
    [{ q: '_' }, ['pattern_cutting']],
    [{ q: '\\' }, []],
    [{ q: '"},{' }, []],
  ])('filters by %j', async (query, expectedTitles) => {
    await createTestCourse(server, { title: 'pattern_cutting' });
    await createTestCourse(server, { title: 'Café Interiors', discipline: 'interior' });
    await createTestCourse(server, { title: '100% Wool' });

    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it.each([
    [{}, []],
    [{ visibility: 'all' }, ['Pattern Cutting']],
  ])('lists an unpublished course to staff only on request: %j', async (query, expectedTitles) => {
    const staff = await createTestStaff(server);
    await createTestCourse(server, { published: false });

    expect(await listTitles(query, staff.client)).toEqual(expectedTitles);
  });

  it('returns 403 when a student requests unpublished courses', async () => {
    const student = await createTestStudent(server);

    const response = await student.client.get('/courses?visibility=all');

    expect(response.status).toBe(403);
  });

  it('pages through courses with equal titles', async () => {
    const courses = await Promise.all([1, 2, 3].map(() => createTestCourse(server)));

    const { body: firstPage } = await server.visitorClient.get('/courses?limit=2');
    const { body: lastPage } = await server.visitorClient
      .get('/courses')
      .query({ limit: 2, cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(ids).toEqual(courses.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each(['cursor=abc', 'limit=101', 'discipline=ceramics', 'q=%00', 'q=a&q=b'])(
    'returns 400 for %s',
    async (query) => {
      const response = await server.visitorClient.get(`/courses?${query}`);

      expect(response.status).toBe(400);
    },
  );
});

describe('GET /courses/:id', () => {
  it('shows a visitor the modules in order, without materials', async () => {
    const { course, modules } = await createEnrolledCourse(server);
    await createTestMaterial(server, { module: modules[0] });

    const response = await server.visitorClient.get(`/courses/${course.id}`);

    expect(response.body.modules).toEqual(modules);
  });

  it('has the same course fields as the list', async () => {
    const { course, modules } = await createEnrolledCourse(server);
    const { body: page } = await server.visitorClient.get('/courses');

    const response = await server.visitorClient.get(`/courses/${course.id}`);

    expect(response.body).toEqual({ ...page.items[0], modules, tutors: [] });
  });

  it('returns 404 for an unknown id', async () => {
    const response = await server.visitorClient.get(`/courses/${randomUUID()}`);

    expect(response.status).toBe(404);
  });

  it('hides an unpublished course with students from a visitor', async () => {
    const { course } = await createEnrolledCourse(server, { published: false });

    const response = await server.visitorClient.get(`/courses/${course.id}`);

    expect(response.status).toBe(404);
  });

  it.each([
    ['active', 200],
    ['completed', 200],
    ['applied', 404],
    ['withdrawn', 404],
  ])('for status %s in an unpublished course, returns %i', async (status, expectedStatus) => {
    const course = await createTestCourse(server, { published: false });
    const student = await createTestStudent(server);
    await createTestEnrollment(server, { course, student, status });

    const response = await student.client.get(`/courses/${course.id}`);

    expect(response.status).toBe(expectedStatus);
  });
});
