import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { milestoneOrder } from '../milestones/milestones.columns.ts';
import { isLatestVersion, submissionStateColumns } from '../submissions/submissions.columns.ts';
import { getTimeliness } from '../submissions/submissions.rules.ts';
import type { Submission } from '../submissions/submissions.schemas.ts';
import type { CsvColumn } from './format-roster-csv.ts';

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
  courseId: string,
): Promise<CsvColumn[]> {
  const courseMilestones = await database
    .select({ id: milestones.id, title: milestones.title, timeZone: courses.timeZone })
    .from(milestones)
    .innerJoin(courses, eq(courses.id, milestones.courseId))
    .where(and(eq(courses.id, courseId), milestones.requiresSubmission))
    .orderBy(milestoneOrder);
  const { milestoneId, enrollmentId } = submissions;
  const rows = await database
    .select({ ...submissionStateColumns, milestoneId, enrollmentId })
    .from(submissions)
    .innerJoin(milestones, eq(milestones.id, milestoneId))
    .where(and(eq(milestones.courseId, courseId), isLatestVersion));
  const rowsByCell = new Map(rows.map((row) => [`${row.milestoneId}/${row.enrollmentId}`, row]));

  return courseMilestones.map(({ id, title, timeZone }) => {
    const timeFormat = new Intl.DateTimeFormat('en-GB', {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone: timeZone ?? 'UTC',
    });
    return {
      header: `${title}: hand-in`,
      formatCell(entryId) {
        const submission = rowsByCell.get(`${id}/${entryId}`);
        return submission ? describeTimeliness(submission, timeFormat) : 'Not handed in';
      },
    };
  });
}
