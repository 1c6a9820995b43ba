import { expect, it, vi } from 'vitest';
import { createTestInvitation } from './support/invitation-factories.ts';
import { startTestDeployment } from './support/test-deployment.ts';
import { createTestStudent } from './support/user-factories.ts';

const PASSWORD = 'unlogged-password-1';

const onMail = vi.fn();
const deployment = await startTestDeployment({ onMail });
const instance = await deployment.startInstance();
const client = instance.createClient();

/** Logging is asynchronous and ordered, so the output is complete once a last request is in it. */
async function listLoggedValues(values) {
  const lastPath = `/${crypto.randomUUID()}`;
  await client.get(lastPath);
  await expect.poll(instance.getOutput).toContain(lastPath);
  return values.filter((value) => instance.getOutput().includes(value));
}

it('logs no password or token of a sign-in', async () => {
  const { email } = await createTestStudent(deployment, { password: PASSWORD });

  const { body } = await client.post('/auth/login').send({ email, password: PASSWORD }).expect(200);
  await instance.createClient(body).get('/me').expect(200);
  await client.post('/auth/refresh').send({ refreshToken: body.refreshToken }).expect(200);
  await client.post('/auth/login').type('json').send(`{"password":"${PASSWORD}`).expect(400);

  expect(await listLoggedValues([PASSWORD, email, body.accessToken, body.refreshToken])).toEqual(
    [],
  );
});

it('logs no reset link, also when the SMTP server quotes it in a refusal', async () => {
  const student = await createTestStudent(deployment);
  const getToken = (mail) => mail.text.match(/token=([\w-]+)/)[1];
  onMail.mockImplementationOnce((mail) => Promise.reject(new Error(`spam: ${getToken(mail)}`)));
  const jobFailure = instance.waitForLogEntry('job failed');

  await client.post('/auth/forgot').send({ email: student.email });
  await jobFailure;
  const token = getToken(deployment.listMails(student)[0]);
  await client.get('/auth/reset-password').query({ token }).expect(200);
  await client.post('/auth/reset').send({ token, password: PASSWORD }).expect(200);

  expect(await listLoggedValues([token, PASSWORD, student.email])).toEqual([]);
});

it('logs no invitation link', async () => {
  const { token, email } = await createTestInvitation(deployment);
  const form = { fullName: 'Marco Bellini', password: PASSWORD };

  await client.get('/pages/invitation').query({ token }).expect(200);
  await client.post('/pages/invitation').query({ token }).send(form).expect(200);
  await client.post('/invitations/check').send({ token }).expect(400);

  expect(await listLoggedValues([token, PASSWORD, email])).toEqual([]);
});

it('logs a database error without its parameters or row', async () => {
  const email = 'refused@example.com';
  await deployment.database.execute(
    `alter table users add constraint test_constraint check (email <> '${email}')`,
  );

  await client
    .post('/auth/register')
    .send({ fullName: 'Asha Verma', email, password: PASSWORD, programmeInterest: 'both' })
    .expect(500);

  expect(await listLoggedValues(['test_constraint', email, PASSWORD, '$argon2'])).toEqual([
    'test_constraint',
  ]);
});
