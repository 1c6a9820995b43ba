import { expect, it } from 'vitest';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { files } from '../../db/schema/files.ts';

const server = await startTestServer();

function createPhoto(user, mime = 'image/jpeg') {
  return createTestFile(server, { uploaderId: user.id, purpose: 'photo', mime });
}

async function createStudentWithPhoto() {
  const student = await createTestStudent(server);
  const { key: photoKey } = await createPhoto(student);
  await student.client.patch('/me').send({ photoKey }).expect(200);
  return { ...student, photoKey };
}

it.each(['get', 'patch'])('returns 401 for a visitor on %s', async (method) => {
  const response = await server.visitorClient[method]('/me');

  expect(response.status).toBe(401);
});

it('returns only the public fields', async () => {
  const student = await createTestStudent(server);

  const response = await student.client.get('/me');

  expect(Object.keys(response.body).sort()).toEqual([
    'bio',
    'createdAt',
    'email',
    'fullName',
    'id',
    'isNotificationMailEnabled',
    'phone',
    'photoKey',
    'programmeInterest',
    'role',
  ]);
});

it('changes only the fields that are sent', async () => {
  const student = await createTestStudent(server, { phone: '020 7946 0958', bio: 'Knitwear' });

  const response = await student.client.patch('/me').send({ fullName: 'आशा वर्मा' });

  expect(response.body).toMatchObject({
    fullName: 'आशा वर्मा',
    phone: '020 7946 0958',
    bio: 'Knitwear',
  });
});

it('trims the bio', async () => {
  const student = await createTestStudent(server);

  const response = await student.client.patch('/me').send({ bio: ' Knitwear ' });

  expect(response.body.bio).toBe('Knitwear');
});

it.each(['', null])('clears phone and bio with %j', async (value) => {
  const student = await createTestStudent(server, { phone: '020 7946 0958', bio: 'Knitwear' });

  const response = await student.client.patch('/me').send({ phone: value, bio: value });

  expect(response.body).toMatchObject({ phone: null, bio: null });
});

it('ignores role and email', async () => {
  const student = await createTestStudent(server, { email: 'asha@example.com' });

  const response = await student.client
    .patch('/me')
    .send({ role: 'staff', email: 'a@example.com' });

  expect(response.body).toMatchObject({ role: 'student', email: 'asha@example.com' });
});

it('refuses a bio over 500 characters', async () => {
  const student = await createTestStudent(server);

  const response = await student.client.patch('/me').send({ bio: 'a'.repeat(501) });

  expect(response.body.fieldErrors).toEqual({ bio: 'too_big' });
});

it('updates the search text with the name', async () => {
  const student = await createTestStudent(server, { email: 'asha@example.com' });

  await student.client.patch('/me').send({ fullName: 'Zoë Ng' });

  const user = await server.database.query.users.findFirst();
  expect(user.searchText).toBe('zoe ng asha@example.com');
});

it('deletes the previous photo when it is replaced', async () => {
  const student = await createStudentWithPhoto();
  const { key } = await createPhoto(student);

  await student.client.patch('/me').send({ photoKey: key });

  expect(await server.database.select({ key: files.key }).from(files)).toEqual([{ key }]);
});

it('deletes the photo when photoKey is null', async () => {
  const student = await createStudentWithPhoto();

  await student.client.patch('/me').send({ photoKey: null });

  expect(await server.database.$count(files)).toBe(0);
});

it('keeps the photo when the request is repeated', async () => {
  const student = await createStudentWithPhoto();

  await student.client.patch('/me').send({ photoKey: student.photoKey }).expect(200);

  expect(await server.database.$count(files)).toBe(1);
});

it("returns 404 for another user's photo", async () => {
  const { photoKey } = await createStudentWithPhoto();
  const student = await createTestStudent(server);

  const response = await student.client.patch('/me').send({ photoKey });

  expect(response.status).toBe(404);
});

it('returns 415 for a PDF as the photo', async () => {
  const student = await createTestStudent(server);
  const { key } = await createPhoto(student, 'application/pdf');

  const response = await student.client.patch('/me').send({ photoKey: key });

  expect(response.status).toBe(415);
});
