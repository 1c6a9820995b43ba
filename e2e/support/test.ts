import { executeStatement } from '../../server/test/support/scratch-database';
import { baseTest } from './base-test';

/** An end-to-end test, which starts with no courses and no students. */
export const test = baseTest.extend({
  emptyDatabase: [
    async ({ server }, provide) => {
      // TRUNCATE's table locks can deadlock with a job or a request of the previous test.
      await executeStatement(
        server.databaseUrl,
        "delete from enrollments; delete from courses; delete from users where role = 'student'",
      );
      await provide();
    },
    { auto: true },
  ],
});
