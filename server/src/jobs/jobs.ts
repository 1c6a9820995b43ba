import { deleteExpiredAuthRowsJob } from '../features/auth/delete-expired-auth-rows.job.ts';
import { sendDecisionMailJob } from '../features/enrollments/send-decision-mail.job.ts';
import { cleanUpFilesJob } from '../features/files/clean-up-files.job.ts';
import { deletePartialFilesJob } from '../features/files/delete-partial-files.job.ts';
import { deleteStorageEntriesJob } from '../features/files/delete-storage-entries.job.ts';
import { processUploadJob } from '../features/files/process-upload.job.ts';
import { deleteOldInvitationsJob } from '../features/invitations/delete-old-invitations.job.ts';
import { sendInvitationMailJob } from '../features/invitations/send-invitation-mail.job.ts';
import { deleteOldNotificationsJob } from '../features/notifications/delete-old-notifications.job.ts';
import { sendNotificationMailJob } from '../features/notifications/send-notification-mail.job.ts';
import { sendResetMailJob } from '../features/recovery/send-reset-mail.job.ts';
import type { Job } from './job.ts';
import { unlockAbandonedJobsJob } from './unlock-abandoned-jobs.job.ts';

export const jobs: Job<unknown>[] = [
  cleanUpFilesJob,
  deleteExpiredAuthRowsJob,
  deleteOldInvitationsJob,
  deleteOldNotificationsJob,
  deletePartialFilesJob,
  deleteStorageEntriesJob,
  processUploadJob,
  sendDecisionMailJob,
  sendInvitationMailJob,
  sendResetMailJob,
  unlockAbandonedJobsJob,
];

/** One change can enqueue thousands of these. They have their own worker, so `jobs` never wait. */
export const bulkJobs: Job<unknown>[] = [sendNotificationMailJob];
