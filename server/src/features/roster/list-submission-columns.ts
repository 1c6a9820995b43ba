import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { milestones } from '../../db/schema/courses.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { isLatestVersion, submissionStateColumns } from '../submissions/submissions.columns.ts';
import { getTimeliness } from '../submissions/submissions.rules.ts';
import type { Submission } from '../submissions/submissions.schemas.ts';
import type { CsvColumn } from './format-roster-csv.ts';
import type { RosterCourse } from './roster.query.ts';

type SubmissionState = Pick<Submission, keyof typeof submissionStateColumns>;

function describeTimeliness(submission: SubmissionState, timeFormat: Intl.DateTimeFormat): string {
  const timeliness = getTimeliness(submission);
  if (timeliness === 'on_time') return 'On time';

  const { firstSubmittedAt, receivedAt, version } = submission;
  const prefix = timeliness === 'late' ? 'Late. ' : '';
  const suffix = version > 1 ? ` (version ${version})` : '';
  return `${prefix}Handed in ${timeFormat.format(firstSubmittedAt)}. Received ${timeFormat.format(receivedAt)}${suffix}`;
}

/** One column for each milestone that requires a submission, with times in the course's zone. */
export async function listSubmissionColumns(
  database: Database,
  course: RosterCourse,
): Promise<CsvColumn[]> {
  const { milestoneId, enrollmentId } = submissions;
  const rows = await database
    .select({ ...submissionStateColumns, milestoneId, enrollmentId })
    .from(submissions)
    .innerJoin(milestones, eq(milestones.id, milestoneId))
    .where(and(eq(milestones.courseId, course.id), isLatestVersion));
  const rowsByCell = new Map(rows.map((row) => [`${row.milestoneId}/${row.enrollmentId}`, row]));
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: course.timeZone ?? 'UTC',
  });

  return course.milestones
    .filter(({ requiresSubmission }) => requiresSubmission)
    .map(({ id, title }) => ({
      header: `${title}: hand-in`,
      formatCell(entry) {
        const submission = rowsByCell.get(`${id}/${entry.id}`);
        return submission ? describeTimeliness(submission, timeFormat) : 'Not handed in';
      },
    }));
}
