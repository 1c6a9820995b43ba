import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { files } from '../../db/schema/files.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import { userColumns } from '../users/users.columns.ts';
import { readAcceptedInvitations } from './export-invitations.query.ts';
import { readMessageRecords } from './export-messages.query.ts';
import { readNotificationRecords } from './export-notifications.query.ts';
import { readStudyRecords } from './export-study.query.ts';
import { readSubmissions } from './export-submissions.query.ts';
import { readPortfolio, readProjects } from './export-work.query.ts';
import { createExportedFile, type ExportedFile } from './exported-file.ts';

export interface AccountExport {
  records: object;
  files: ExportedFile[];
}

async function readAccount(transaction: Transaction, userId: string): Promise<AccountExport> {
  const [account] = await transaction
    .select({ profile: userColumns, photo: files })
    .from(users)
    .leftJoin(files, eq(files.key, users.photoKey))
    .where(eq(users.id, userId));
  const { profile, photo } = requireRecord(account, 'user', userId);
  const work = await readProjects(transaction, userId);
  const submissions = await readSubmissions(transaction, userId);
  const photoFiles = photo ? [createExportedFile(photo, 'profile-photo')] : [];
  return {
    records: {
      profile,
      ...(await readStudyRecords(transaction, userId)),
      ...(await readMessageRecords(transaction, userId)),
      ...(await readNotificationRecords(transaction, userId)),
      invitations: await readAcceptedInvitations(transaction, profile.email),
      projects: work.records,
      submissions: submissions.records,
      portfolio: await readPortfolio(transaction, userId),
    },
    files: [...photoFiles, ...work.files, ...submissions.files],
  };
}

/** Reads from one snapshot, so that the records are consistent. */
export function readAccountExport(
  { database }: Dependencies,
  userId: string,
): Promise<AccountExport> {
  return database.transaction((transaction) => readAccount(transaction, userId), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
