import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files } from '../../db/schema/files.ts';
import { submissionItems, submissions } from '../../db/schema/submissions.ts';
import { selectSubmissions } from '../submissions/submissions.query.ts';
import {
  createDirectoryName,
  createExportedFile,
  formatOrdinal,
  type ExportedFile,
} from './exported-file.ts';

/** A student's submissions, oldest first, with the reviews that have been returned. */
export async function readSubmissions(
  transaction: Transaction,
  userId: string,
): Promise<{ records: object[]; files: ExportedFile[] }> {
  const submissionRows = await selectSubmissions(transaction, { id: userId, role: 'student' });
  const itemRows = await transaction
    .select({ item: submissionItems, file: files })
    .from(submissionItems)
    .innerJoin(files, eq(files.key, submissionItems.fileKey))
    .innerJoin(submissions, eq(submissions.id, submissionItems.submissionId))
    .innerJoin(enrollments, eq(enrollments.id, submissions.enrollmentId))
    .where(eq(enrollments.studentId, userId))
    .orderBy(submissionItems.order);

  const itemFiles: ExportedFile[] = [];
  const records = submissionRows.toReversed().map((submission, index) => {
    const directory = `submissions/${createDirectoryName(index, submission.milestoneTitle)}`;
    const items = itemRows
      .filter(({ item }) => item.submissionId === submission.id)
      .map(({ item, file }) => {
        const itemFile = createExportedFile(file, `${directory}/${formatOrdinal(item.order)}`);
        itemFiles.push(itemFile);
        return { id: item.id, caption: item.caption, file: itemFile.path };
      });
    return { ...submission, items };
  });
  return { records, files: itemFiles };
}
