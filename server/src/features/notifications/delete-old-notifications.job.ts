import { subYears } from 'date-fns/subYears';
import { lt } from 'drizzle-orm';
import { notifications } from '../../db/schema/notifications.ts';
import type { Job } from '../../jobs/job.ts';

export const deleteOldNotificationsJob: Job<unknown> = {
  name: 'delete_old_notifications',
  schedule: '45 3 * * *',
  async runJob({ database, clock }) {
    await database
      .delete(notifications)
      .where(lt(notifications.createdAt, subYears(clock.now(), 1)));
  },
};
