import { executeStatement } from '../../server/test/support/scratch-database';
import { baseTest } from './base-test';

/** An end-to-end test, which starts with no courses and no students. */
export const test = baseTest.extend({
  emptyDatabase: [
    async ({ server }, provide) => {
      await executeStatement(
        server.databaseUrl,
        "truncate courses cascade; delete from users where role = 'student'",
      );
      await provide();
    },
    { auto: true },
  ],
});
