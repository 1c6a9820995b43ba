import { beforeEach, describe, expect, it, vi } from 'vitest';
import { dumpDatabase } from '../../../test/support/dump-database.ts';
import { requestResetToken } from '../../../test/support/reset-links.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const EMAIL = 'asha@example.com';

const requestReset = (email) => server.visitorClient.post('/auth/forgot').send({ email });
const executeStatement = (statement) => server.database.$client.query(statement);

let student;
beforeEach(async () => {
  student = await createTestStudent(server, { email: EMAIL });
});

describe('POST /auth/forgot', () => {
  it.each([EMAIL, 'nobody@example.com'])('returns the same response for %s', async (email) => {
    const response = await requestReset(email);

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ message: 'If an account exists, a reset link was sent.' });
  });

  it('enqueues a job that holds only an id, whether or not the account exists', async () => {
    await requestReset(EMAIL);
    await requestReset('nobody@example.com');

    const { rows } = await executeStatement(
      'select payload from graphile_worker._private_jobs order by id',
    );
    expect(rows).toEqual([{ payload: { userId: student.id } }, { payload: { userId: null } }]);
  });

  it('mails the account of an address typed with capitals and spaces', async () => {
    await requestReset(' Asha@Example.com ');
    await server.runPendingJobs();

    expect(server.sentMail).toMatchObject([
      { to: { name: 'Asha Verma', address: EMAIL }, subject: 'Reset your Croquis password' },
    ]);
  });

  it('sends no mail for an unknown address', async () => {
    await requestReset('nobody@example.com');
    await server.runPendingJobs();

    expect(server.sentMail).toEqual([]);
  });

  it('does not store the token', async () => {
    const token = await requestResetToken(server, EMAIL);

    expect(await dumpDatabase(server.config.DATABASE_URL)).not.toContain(token);
  });

  it('sends the mail on a retry after an SMTP failure', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP failed'));
    await requestReset(EMAIL);
    await server.runPendingJobs();
    expect(server.sentMail).toHaveLength(0);

    await executeStatement('update graphile_worker._private_jobs set run_at = now()');
    await server.runPendingJobs();

    expect(server.sentMail).toHaveLength(1);
  });

  describe('after 3 requests for one address', () => {
    beforeEach(async () => {
      for (let count = 0; count < 3; count += 1) await requestReset(EMAIL);
    });

    it('returns 200', async () => {
      expect((await requestReset(EMAIL)).status).toBe(200);
    });

    it('sends no fourth mail', async () => {
      await requestReset(EMAIL);
      await server.runPendingJobs();

      expect(server.sentMail).toHaveLength(3);
    });
  });

  it('returns 429 after 1000 requests from one IP address', async () => {
    await requestReset(EMAIL);
    await executeStatement("update rate_limits set points = 1000 where key like '%per_address%'");

    const response = await requestReset('nobody@example.com');

    expect(response.status).toBe(429);
  });

  it('returns 400 for a malformed address', async () => {
    const response = await requestReset('asha@example');

    expect(response.body.fieldErrors).toEqual({ email: 'invalid' });
  });
});
