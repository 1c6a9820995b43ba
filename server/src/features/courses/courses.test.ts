import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestCourse,
  createTestEnrollment,
  createTestMaterial,
  createTestMilestone,
  createTestModule,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';
import { files } from '../../db/schema/files.ts';

const server = await startTestServer();
let staff;

beforeEach(async () => {
  staff = await createTestStaff(server);
});

const COURSE_FIELDS = {
  title: 'Draping',
  discipline: 'fashion',
  level: 'diploma',
  durationWeeks: 10,
  intakeDate: '2027-09-06',
  seatLimit: 16,
};

describe('POST /courses', () => {
  it('creates an unpublished course from the required fields', async () => {
    const response = await staff.client.post('/courses').send(COURSE_FIELDS);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...COURSE_FIELDS,
      description: '',
      published: false,
      seatsLeft: 16,
      createdBy: staff.id,
    });
  });

  it('stores a pasted title as one line', async () => {
    const title = 'Draping\r\nand\u00a0 Silhouette';

    const response = await staff.client.post('/courses').send({ ...COURSE_FIELDS, title });

    expect(response.body.title).toBe('Draping and Silhouette');
  });

  it.each([
    ['title', ' ab ', 'too_small'],
    ['title', '👗👗', 'too_small'],
    ['title', '\u200b\u200b\u200b', 'required'],
    ['title', 'a'.repeat(121), 'too_big'],
    ['durationWeeks', 157, 'too_big'],
    ['seatLimit', 0, 'too_small'],
    ['seatLimit', 2 ** 31, 'too_big'],
    ['intakeDate', '2027-02-30', 'invalid'],
  ])('refuses %s %j', async (field, value, expectedCode) => {
    const response = await staff.client.post('/courses').send({ ...COURSE_FIELDS, [field]: value });

    expect(response.body.fieldErrors).toEqual({ [field]: expectedCode });
  });

  it("refuses another user's unattached file as the cover", async () => {
    const otherStaff = await createTestStaff(server);
    const { key } = await createTestFile(server, { uploaderId: otherStaff.id });

    const response = await staff.client.post('/courses').send({ ...COURSE_FIELDS, coverKey: key });

    expect(response.body.fieldErrors).toEqual({ coverKey: 'file_not_found' });
  });
});

describe('PATCH /courses/:id', () => {
  it.each([{}, { seatsTaken: 5 }])('changes nothing for %j', async (changes) => {
    const { searchText, createdAt, ...course } = await createTestCourse(server);

    const response = await staff.client.patch(`/courses/${course.id}`).send(changes);

    expect(response.body).toMatchObject(course);
  });

  it('makes a new title searchable', async () => {
    const course = await createTestCourse(server);

    await staff.client.patch(`/courses/${course.id}`).send({ title: 'Appliqué' });

    const response = await server.visitorClient.get('/courses?q=applique');
    expect(response.body.items).toMatchObject([{ title: 'Appliqué' }]);
  });

  it('refuses a seatLimit below seatsTaken', async () => {
    const course = await createTestCourse(server);
    await createTestEnrollment(server, { course });
    await createTestEnrollment(server, { course, status: 'completed' });

    const response = await staff.client.patch(`/courses/${course.id}`).send({ seatLimit: 1 });

    expect(response.status).toBe(409);
    expect(response.body.fieldErrors).toEqual({ seatLimit: 'seat_limit_too_low' });
  });

  it("refuses a durationWeeks below a milestone's dueWeek", async () => {
    const course = await createTestCourse(server);
    await createTestMilestone(server, { course, dueWeek: 8 });

    const response = await staff.client.patch(`/courses/${course.id}`).send({ durationWeeks: 7 });

    expect(response.status).toBe(409);
    expect(response.body.fieldErrors).toEqual({ durationWeeks: 'duration_too_short' });
  });

  it('deletes a replaced cover', async () => {
    const oldCover = await createTestFile(server);
    const newCover = await createTestFile(server, { uploaderId: staff.id });
    const course = await createTestCourse(server, { coverKey: oldCover.key });

    await staff.client.patch(`/courses/${course.id}`).send({ coverKey: newCover.key });

    expect(await server.database.select().from(files)).toEqual([newCover]);
  });
});

describe('DELETE /courses/:id', () => {
  it('deletes the course with its cover and material files', async () => {
    const cover = await createTestFile(server);
    const pdf = await createTestFile(server, { mime: 'application/pdf' });
    const course = await createTestCourse(server, { coverKey: cover.key });
    const module = await createTestModule(server, { course });
    await createTestMaterial(server, { module, type: 'pdf', fileKey: pdf.key });

    const response = await staff.client.delete(`/courses/${course.id}`);

    expect(response.status).toBe(204);
    expect(await server.database.$count(files)).toBe(0);
  });

  it('refuses a course that had an enrollment', async () => {
    const course = await createTestCourse(server);
    await createTestEnrollment(server, { course, status: 'withdrawn' });

    const response = await staff.client.delete(`/courses/${course.id}`);

    expect(response.body.code).toBe('course_has_enrollments');
  });
});
