import { like } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { rateLimits } from '../../db/schema/auth.ts';

const server = await startTestServer();
const credentials = { email: 'asha@example.com', password: 'design2024' };

beforeEach(async () => {
  await createTestStudent(server, credentials);
});

function logInUser(values = {}) {
  return server.visitorClient.post('/auth/login').send({ ...credentials, ...values });
}

function registerStudent(email) {
  return server.visitorClient
    .post('/auth/register')
    .send({ ...credentials, email, fullName: 'Mei Tan', programmeInterest: 'interior' });
}

async function collectStatuses(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}

function sendFailedLogins(attemptCount, email = credentials.email) {
  return collectStatuses(attemptCount, () => logInUser({ email, password: 'incorrect' }));
}

function setAddressAttemptCount(points) {
  return server.database
    .update(rateLimits)
    .set({ points })
    .where(like(rateLimits.key, '%per_address%'));
}

it('returns 429 with Retry-After after 10 failures, even for the correct password', async () => {
  await sendFailedLogins(10);

  const response = await logInUser();

  expect(response.status).toBe(429);
  expect(response.headers['retry-after']).toMatch(/^\d+$/);
});

it.each(['asha@example.com', 'unknown@example.com'])(
  'rate-limits 5 of 15 concurrent failures for %s',
  async (email) => {
    const statuses = await sendFailedLogins(15, email);

    expect(statuses).toEqual([...Array(10).fill(401), ...Array(5).fill(429)]);
  },
);

it('does not count successful logins', async () => {
  const statuses = await collectStatuses(15, () => logInUser());

  expect(statuses).toEqual(Array(15).fill(200));
});

it('resets the failure count after a successful login', async () => {
  await sendFailedLogins(9);
  await logInUser();
  await sendFailedLogins(9);

  expect((await logInUser()).status).toBe(200);
});

it('does not limit another account at the same address', async () => {
  await sendFailedLogins(11, 'other@example.com');

  expect((await logInUser()).status).toBe(200);
});

it('accepts a login after the window has expired', async () => {
  await sendFailedLogins(10);
  await server.database.update(rateLimits).set({ expire: 1 });

  expect((await logInUser()).status).toBe(200);
});

it('limits an address after 1,000 failures', async () => {
  await sendFailedLogins(1, 'other@example.com');
  await setAddressAttemptCount(1000);

  expect((await logInUser()).status).toBe(429);
});

it('limits an address after 1,000 registrations', async () => {
  await registerStudent('first@example.com');
  await setAddressAttemptCount(1000);

  expect((await registerStudent('second@example.com')).status).toBe(429);
});

it('lets 200 students at one address register and log in', async () => {
  const statuses = await collectStatuses(200, async (index) => {
    const email = `student${index}@example.com`;
    await registerStudent(email);
    return logInUser({ email });
  });

  expect(statuses).toEqual(Array(200).fill(200));
});

it('stores neither the email nor the IP address in a key', async () => {
  await sendFailedLogins(1);

  const rows = await server.database.select().from(rateLimits).orderBy(rateLimits.key);

  expect(rows.map(({ key }) => key)).toEqual([
    expect.stringMatching(/^login_failures_per_account:[\w-]{43}$/),
    expect.stringMatching(/^login_failures_per_address:[\w-]{43}$/),
  ]);
});
