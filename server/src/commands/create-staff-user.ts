import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseDatabaseUrl } from '../config.ts';
import { createDatabase } from '../db/database.ts';
import { hashPassword } from '../features/auth/passwords.ts';
import { emailSchema, fullNameSchema, newPasswordSchema } from '../features/users/users.schemas.ts';
import { createUser } from '../features/users/users.service.ts';
import { parseInput } from '../http/parse-input.ts';
import { createLogger } from '../logger.ts';
import { readPassword } from './read-password.ts';
import { runCommand } from './run-command.ts';

const optionsSchema = z.object({ email: emailSchema, 'full-name': fullNameSchema });
const passwordInputSchema = z.object({ password: newPasswordSchema });

await runCommand(async () => {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, 'full-name': { type: 'string' } },
  });
  if (!values.email || !values['full-name']) {
    throw new Error('usage: npm run create-staff-user -- --email EMAIL --full-name "FULL NAME"');
  }
  const { email, 'full-name': fullName } = parseInput(optionsSchema, values);
  const databaseUrl = parseDatabaseUrl(process.env);
  const { password } = parseInput(passwordInputSchema, { password: await readPassword() });
  const passwordHash = await hashPassword(password);

  const database = createDatabase(databaseUrl, { logger: createLogger('error'), poolSize: 1 });
  try {
    await createUser(database, {
      email,
      fullName,
      passwordHash,
      role: 'staff',
      canManageStaff: true,
    });
  } finally {
    await database.$client.end();
  }
  console.log(`Created the staff user ${email}.`);
});
