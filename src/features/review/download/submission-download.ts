import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import { getUnreturnedSubmissionsOptions } from '@/queries/console/console';
import { removeSavedFile } from '@/queries/files/files';
import { getMilestoneRosterKey } from '@/queries/submissions/milestone-roster';
import { saveMilestoneSubmissions } from '@/queries/submissions/submissions';
import type { Submission } from '@/services/generated/api';
import type { Session } from '@/session/session';
import type { Preference } from '@/stores/preferences.store';
import { listSavedSubmissions } from '../queries/saved-submissions';
import { listSubmissionSources } from './submission-sources';

const NO_IDS: string[] = [];

/** The ids of the milestone's submissions that the user has asked to download. */
export function getDownloadPreference(milestoneId: string): Preference<string[]> {
  return { id: `downloaded-submissions-${milestoneId}`, scope: 'user', defaultValue: NO_IDS };
}

export async function listMilestoneSubmissions(
  session: Session,
  milestoneId: string,
): Promise<Submission[]> {
  const submissions = await listSavedSubmissions(session);
  return submissions.filter((submission) => submission.milestoneId === milestoneId);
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

/** Saves the records, and queues the files of each student's latest version. */
export async function downloadSubmissions(session: Session, target: DownloadTarget): Promise<void> {
  const [submissions] = await Promise.all([
    saveMilestoneSubmissions(session, target.id),
    saveSubmissionLists(session, target.id),
  ]);
  const ids = uniqBy(submissions, ({ studentId }) => studentId).map(({ id }) => id);
  const sources = listSubmissionSources(submissions, ids);
  await session.downloadQueue.enqueueDownloads({ ...target, sources });
  await session.userPreferences.putRecord({ id: getDownloadPreference(target.id).id, value: ids });
}

export async function removeDownloadedSubmissions(
  session: Session,
  target: DownloadTarget,
): Promise<void> {
  await session.userPreferences.removeRecords([getDownloadPreference(target.id).id]);
  await session.downloadQueue.removeDownloads(target);
  const submissions = await listMilestoneSubmissions(session, target.id);
  for (const { fileKey } of submissions.flatMap(({ items }) => items))
    await removeSavedFile(session, fileKey);
  await session.downloadQueue.assetIndex.scanCourse(target.courseId);
}
