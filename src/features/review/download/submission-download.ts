import { uniqBy } from 'es-toolkit/array/uniqBy';
import { getErrorCode } from '@/lib/app-error';
import { saveFile } from '@/offline/files/saved-files';
import { getUnreturnedSubmissionsOptions } from '@/queries/console/console';
import { removeSavedFile } from '@/queries/files/files';
import { getMilestoneRosterKey } from '@/queries/submissions/milestone-roster';
import { saveMilestoneSubmissions } from '@/queries/submissions/submissions';
import type { Submission } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { selectPreference, type Preference } from '@/stores/preferences.store';
import { listSavedSubmissions } from '../queries/saved-submissions';

const NO_IDS: string[] = [];

/** The ids of the milestone's submissions whose files are all on this phone. */
export function getDownloadPreference(milestoneId: string): Preference<string[]> {
  return { id: `downloaded-submissions-${milestoneId}`, scope: 'user', defaultValue: NO_IDS };
}

async function saveThumbnails(
  session: Session,
  { items }: Submission,
  signal: AbortSignal,
): Promise<void> {
  for (const { fileKey } of items) {
    await saveFile(session, { fileKey, variant: 'thumbnail' }, signal).catch((error: unknown) => {
      // The server has no thumbnail of a PDF that it could not render.
      if (getErrorCode(error) !== 'not_found') throw error;
    });
  }
}

/** Offline, a downloaded submission can be opened only from a list that already has it. */
async function saveSubmissionLists(session: Session, milestoneId: string): Promise<void> {
  const { queryClient } = session.cache;
  const queryKey = getMilestoneRosterKey(milestoneId);
  await Promise.all([
    queryClient.refetchQueries({ queryKey }, { throwOnError: true }),
    queryClient.fetchQuery({ ...getUnreturnedSubmissionsOptions(session), staleTime: 0 }),
  ]);
}

/** Saves each student's latest version whole, and the thumbnails of the others for comparison. */
export async function downloadSubmissions(
  session: Session,
  milestoneId: string,
  signal: AbortSignal,
): Promise<void> {
  const { userPreferences } = session;
  const preference = getDownloadPreference(milestoneId);
  const savedIds = new Set(selectPreference(userPreferences.store.getState(), preference));
  const [submissions] = await Promise.all([
    saveMilestoneSubmissions(session, milestoneId),
    saveSubmissionLists(session, milestoneId),
  ]);

  for (const latest of uniqBy(submissions, ({ studentId }) => studentId)) {
    for (const version of submissions.filter(({ studentId }) => studentId === latest.studentId))
      await saveThumbnails(session, version, signal);
    for (const { fileKey } of latest.items)
      await saveFile(session, { fileKey, variant: 'original' }, signal);
    await userPreferences.putRecord({ id: preference.id, value: [...savedIds.add(latest.id)] });
  }
}

export async function removeDownloadedSubmissions(
  session: Session,
  milestoneId: string,
): Promise<void> {
  await session.userPreferences.removeRecords([getDownloadPreference(milestoneId).id]);
  const items = (await listSavedSubmissions(session))
    .filter((submission) => submission.milestoneId === milestoneId)
    .flatMap((submission) => submission.items);
  for (const { fileKey } of items) await removeSavedFile(session, fileKey);
}
