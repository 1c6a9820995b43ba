import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RemindButton } from '@/components/announcements/RemindButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import { useCourseContent } from '@/queries/courses/course-content';
import { useMilestoneRoster } from '@/queries/submissions/milestone-roster';
import {
  filterRoster,
  ROSTER_STATUSES,
  type RosterStatus,
} from '@/queries/submissions/roster-status';
import { DownloadAction } from './download/DownloadAction';
import { DownloadNotice } from './download/DownloadNotice';
import { useSubmissionDownload } from './download/use-submission-download';
import { StatusFilter } from './grid/StatusFilter';
import { SubmissionGrid } from './grid/SubmissionGrid';
import { SubmissionsBar } from './grid/SubmissionsBar';
import { listReviewTargets } from './queries/review-target';

type SubmissionsScreenProps = StaticScreenProps<{ courseId: string; milestoneId: string }>;

export function SubmissionsScreen({ route }: SubmissionsScreenProps): ReactElement {
  const { courseId, milestoneId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const milestone = useCourseContent(courseId).data?.milestones.find(
    ({ id }) => id === milestoneId,
  );
  const milestoneTitle = milestone?.title ?? t('review.list.title');
  const roster = useMilestoneRoster(milestoneId);
  const entries = roster.data ?? [];
  const submissionIds = entries.flatMap(({ submission }) => submission?.id ?? []);
  const download = useSubmissionDownload(
    { id: milestoneId, courseId, title: milestoneTitle },
    submissionIds,
  );
  const [chosenStatus, setChosenStatus] = useState<RosterStatus>();

  const countEntries = (status: RosterStatus): number => filterRoster(entries, status).length;
  const visibleStatus = chosenStatus ?? ROSTER_STATUSES.find(countEntries) ?? 'to_review';
  const nextSubmission = filterRoster(entries, 'to_review')[0]?.submission;
  const readySubmissions = filterRoster(entries, 'ready').flatMap(({ submission, ...student }) =>
    submission ? { ...student, ...submission, courseId, milestoneId, milestoneTitle } : [],
  );
  const missingStudents = filterRoster(entries, 'missing').map(({ enrollmentId, studentName }) => ({
    enrollmentId,
    fullName: studentName,
  }));
  const counts = { submittedCount: submissionIds.length, studentCount: entries.length };

  function openReview(submissionId: string, status: RosterStatus): void {
    const sequence = listReviewTargets(milestoneId, filterRoster(entries, status));
    navigation.navigate('Review', { submissionId, sequence });
  }

  return (
    <Screen>
      <ScreenHeader
        title={milestoneTitle}
        subtitle={joinDetails([
          milestone && t('review.list.due', { date: formatDate(milestone.dueDate) }),
          roster.data && t('review.list.submitted', counts),
        ])}
        actions={submissionIds.length > 0 && <DownloadAction download={download} />}
      />
      {entries.length > 0 && (
        <StatusFilter entries={entries} value={visibleStatus} onChange={setChosenStatus} />
      )}
      <SubmissionGrid
        roster={roster}
        status={visibleStatus}
        header={<DownloadNotice download={download} />}
        onOpen={(submissionId) => openReview(submissionId, visibleStatus)}
      />
      {visibleStatus === 'missing' && missingStudents.length > 0 ? (
        <BottomBar>
          <RemindButton
            variant="primary"
            courseId={courseId}
            students={missingStudents}
            milestoneTitles={milestone && [milestone.title]}
          />
        </BottomBar>
      ) : (
        <SubmissionsBar
          readySubmissions={readySubmissions}
          onReviewNext={
            nextSubmission ? () => openReview(nextSubmission.id, 'to_review') : undefined
          }
        />
      )}
    </Screen>
  );
}
