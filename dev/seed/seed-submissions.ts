import { addDays } from 'date-fns/addDays';
import { formatCalendarDate } from '@/lib/dates';
import { readData } from '@/services/api-client';
import type { Submission } from '@/services/generated/api';
import { executeStatement } from '../../server/test/support/scratch-database';
import type { ApiUser } from '../api-user';
import type { ArtworkUploader } from './seed-projects';
import type { ReviewSeed, SubmissionSeed } from './seed-types';

interface SubmissionContext {
  staff: ApiUser;
  student: ApiUser;
  uploadArtwork: ArtworkUploader;
}

function buildTimestamp(offsetDays: number, time = '11:20'): string {
  return new Date(`${formatCalendarDate(addDays(new Date(), offsetDays))}T${time}`).toISOString();
}

async function seedReview(
  { staff, student }: SubmissionContext,
  { id, items }: Submission,
  { offsetDays, comments, isReturned = true, ...fields }: ReviewSeed,
): Promise<void> {
  const params = { path: { id } };
  await staff.api.PATCH('/submissions/{id}', { params, body: fields });
  if (isReturned) await staff.api.POST('/submissions/{id}/return', { params });

  for (const { itemIndex, replies = [], ...comment } of comments) {
    const itemId = itemIndex === undefined ? null : items[itemIndex]?.id;
    const body = { ...comment, itemId, createdAt: buildTimestamp(offsetDays) };
    const parent = await readData(staff.api.POST('/submissions/{id}/comments', { params, body }));
    for (const [index, reply] of replies.entries()) {
      const author = index % 2 === 0 ? student : staff;
      await author.api.POST('/submissions/{id}/comments', {
        params,
        body: { body: reply, parentId: parent.id, createdAt: buildTimestamp(offsetDays + 1) },
      });
    }
  }
}

export async function seedSubmissions(
  context: SubmissionContext,
  submissions: SubmissionSeed[],
): Promise<void> {
  const { student, uploadArtwork } = context;
  const { milestones } = await readData(student.api.GET('/dashboard'));
  for (const { milestoneTitle, offsetDays, time, items: itemSeeds, note, review } of submissions) {
    const milestone = milestones.find(({ title }) => title === milestoneTitle);
    if (!milestone) throw new Error(`student has no milestone with title "${milestoneTitle}"`);

    const items = await Promise.all(
      itemSeeds.map(async ({ artwork, caption }) => ({
        fileKey: await uploadArtwork(artwork),
        caption,
      })),
    );
    const submission = await readData(
      student.api.POST('/milestones/{id}/submissions', {
        params: { path: { id: milestone.id } },
        body: { items, note, submittedAt: buildTimestamp(offsetDays, time) },
      }),
    );
    if (review) await seedReview(context, submission, review);
  }
}

/** The API takes these timestamps from the server's clock, which would make all of them today. */
export async function backdateSubmissions(databaseUrl: string): Promise<void> {
  await executeStatement(
    databaseUrl,
    `update submissions set received_at = submitted_at + interval '7 minutes';
     update submissions set returned_at = comments.created_at from comments
       where submission_id = submissions.id and parent_id is null and returned_at is not null;
     update academic_records set recorded_at = returned_at from submissions
       where academic_record_id = academic_records.id`,
  );
}
