import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/support/test-server.ts';
import { createTestStudent } from '../../test/support/user-factories.ts';

const COMMAND_PATH = fileURLToPath(new URL('create-staff-user.ts', import.meta.url));
const OPTIONS = ['--email', 'Ines@Example.com', '--full-name', 'Ines Duarte'];

const server = await startTestServer();

function runCreateStaffUser(options, input) {
  return spawnSync(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...options], {
    env: { ...process.env, DATABASE_URL: server.config.DATABASE_URL },
    encoding: 'utf8',
    input,
  });
}

it.each(['atelier 2024', 'atelier 2024\r\n'])(
  'creates a staff user from input %j',
  async (input) => {
    runCreateStaffUser(OPTIONS, input);

    const response = await server.visitorClient
      .post('/auth/login')
      .send({ email: 'ines@example.com', password: 'atelier 2024' });

    expect(response.body.user).toMatchObject({ fullName: 'Ines Duarte', role: 'staff' });
  },
);

it('refuses a weak password', () => {
  expect(runCreateStaffUser(OPTIONS, 'atelier\n')).toMatchObject({
    status: 1,
    stderr: 'password: expected 8 to 128 characters with at least one digit\n',
  });
});

it.each([
  ['ines@example.com', 'Ines@Example.com'],
  ["d'arc@example.com", 'd’arc@example.com'],
])('refuses the existing email %s typed as %s', async (storedEmail, typedEmail) => {
  await createTestStudent(server, { email: storedEmail });
  const options = ['--email', typedEmail, '--full-name', 'Ines Duarte'];

  expect(runCreateStaffUser(options, 'atelier 2024\n')).toMatchObject({
    status: 1,
    stderr: 'a user with this email already exists\n',
  });
});

it('prints the usage when an option is missing', () => {
  expect(runCreateStaffUser([], '').stderr).toContain('--email EMAIL --full-name');
});
