import { subDays } from 'date-fns';
import { lte } from 'drizzle-orm';
import { invitations } from '../../db/schema/invitations.ts';
import type { Job } from '../../jobs/job.ts';

/** While its row exists, an invitation can be resent, and its link says why it no longer works. */
const RETENTION_DAYS = 180;

export const deleteOldInvitationsJob: Job<unknown> = {
  name: 'delete_old_invitations',
  schedule: '45 3 * * *',
  async runJob({ database, clock }) {
    await database
      .delete(invitations)
      .where(lte(invitations.invitedAt, subDays(clock.now(), RETENTION_DAYS)));
  },
};
