import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { formatCalendarDate } from '@/lib/dates';
import { readData } from '@/services/api-client';
import type { Submission } from '@/services/generated/api';
import type { ApiUser } from '../api-user';
import type { ArtworkUploader } from './seed-projects';
import type { ReviewSeed, SubmissionSeed } from './seed-types';

interface SubmissionContext {
  staff: ApiUser;
  student: ApiUser;
  uploadArtwork: ArtworkUploader;
}

const COMMENT_INTERVAL_MINUTES = 3;
const REPLY_INTERVAL_MINUTES = 170;

function buildTimestamp(offsetDays: number, time: string, delayMinutes = 0): string {
  const date = formatCalendarDate(addDays(new Date(), offsetDays));
  return addMinutes(`${date}T${time}`, delayMinutes).toISOString();
}

async function seedReview(
  { staff, student }: SubmissionContext,
  { id, items }: Submission,
  { offsetDays, time, comments, isReturned = true, ...fields }: ReviewSeed,
): Promise<void> {
  const params = { path: { id } };
  await staff.api.PATCH('/submissions/{id}', { params, body: fields });

  const threads: { parentId: string; replies: string[] }[] = [];
  for (const [index, { itemIndex, replies = [], ...comment }] of comments.entries()) {
    const itemId = itemIndex === undefined ? null : items[itemIndex]?.id;
    const createdAt = buildTimestamp(offsetDays, time, index * COMMENT_INTERVAL_MINUTES);
    const body = { ...comment, itemId, createdAt };
    const parent = await readData(staff.api.POST('/submissions/{id}/comments', { params, body }));
    threads.push({ parentId: parent.id, replies });
  }
  if (isReturned) await staff.api.POST('/submissions/{id}/return', { params });

  for (const { parentId, replies } of threads) {
    for (const [index, reply] of replies.entries()) {
      const author = index % 2 === 0 ? student : staff;
      const createdAt = buildTimestamp(offsetDays + 1, '09:15', index * REPLY_INTERVAL_MINUTES);
      const body = { body: reply, parentId, createdAt };
      await author.api.POST('/submissions/{id}/comments', { params, body });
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
