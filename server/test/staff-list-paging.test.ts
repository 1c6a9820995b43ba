import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildBulkEnrollmentStatement } from './support/bulk-enrollments.ts';
import { createTestCourse, createTestMilestone } from './support/course-factories.ts';
import { startTestServer } from './support/test-server.ts';
import { createTestStaff } from './support/user-factories.ts';

const QUEUE = { status: 'applied', path: '/enrollments?status=applied&courseId=:id' };
const ROSTER = { status: 'active', path: '/courses/:id/roster?today=2027-06-01' };
const EXPORT = { status: 'active', path: '/courses/:id/roster/export?today=2027-06-01' };

const server = await startTestServer();

/** Returns a function that requests one page of 100 from a new course with `studentCount` rows. */
async function createPageRequester({ status, path }, studentCount) {
  const staff = await createTestStaff(server);
  const course = await createTestCourse(server, { seatLimit: studentCount });
  await createTestMilestone(server, { course });
  await server.database.execute(buildBulkEnrollmentStatement({ course, status, studentCount }));
  return (cursor) =>
    staff.client.get(path.replace(':id', course.id)).query({ limit: 100, cursor }).expect(200);
}

it.each([QUEUE, ROSTER])('pages through 1,000 distinct rows of $path in order', async (list) => {
  const requestPage = await createPageRequester(list, 1000);
  const names = [];
  let cursor;

  do {
    const { body } = await requestPage(cursor);
    names.push(...body.items.map(({ student }) => student.fullName));
    cursor = body.nextCursor;
  } while (cursor);

  expect(names).toHaveLength(1000);
  expect(names).toEqual([...new Set(names)].sort());
});

describe.each([1, 1000])('with %i rows', (studentCount) => {
  it.each([
    { ...QUEUE, expectedCount: 2 },
    { ...ROSTER, expectedCount: 6 },
    { ...EXPORT, expectedCount: 5 },
  ])('serves $path with $expectedCount SQL statements', async ({ expectedCount, ...list }) => {
    const requestPage = await createPageRequester(list, studentCount);
    const querySpy = vi.spyOn(server.database.$client, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await requestPage();

    expect(querySpy).toHaveBeenCalledTimes(expectedCount);
  });
});
