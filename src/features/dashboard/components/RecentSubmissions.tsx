import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WorkImage } from '@/components/projects/WorkImage';
import { describeReceipt, describeReview } from '@/components/submissions/submission-text';
import { useDeliveryState } from '@/components/submissions/use-delivery-state';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useUnreadSubjectIds } from '@/queries/notifications/notifications';
import { useOwnSubmissions } from '@/queries/submissions/submissions';
import {
  useUnsentSubmissions,
  type UnsentSubmission,
} from '@/queries/submissions/unsent-submissions';
import type { Dashboard, Submission, SubmissionItem } from '@/services/generated/api';
import { StatusRow } from './StatusRow';

/** Unsent submissions and unseen feedback are not limited. */
const MAX_OPEN_COUNT = 2;
const STATUS_TONES = {
  unseen: 'primary',
  revisionRequested: 'interior',
  submitted: 'neutral',
} as const;

function SubmissionCover({ items: [item] }: { items: SubmissionItem[] }): ReactElement {
  return (
    <View className="h-[52px] w-[52px] overflow-hidden rounded-tile border border-border">
      {item && <WorkImage item={item} />}
    </View>
  );
}

function UnsentRow({ edit }: { edit: UnsentSubmission }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label, tone, errorMessage } = useDeliveryState(edit);
  const { courseId, milestoneId, milestoneTitle, items } = edit.payload;
  return (
    <StatusRow
      leading={<SubmissionCover items={items} />}
      status={label}
      tone={tone}
      title={milestoneTitle}
      detail={errorMessage ?? t('submissions.itemCount', { count: items.length })}
      onPress={() => navigation.navigate('Milestone', { courseId, milestoneId })}
    />
  );
}

function ReceivedRow({
  submission,
  isUnseen,
}: {
  submission: Submission;
  isUnseen: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seenStatus = submission.isRevisionRequested ? 'revisionRequested' : 'submitted';
  const status = isUnseen ? 'unseen' : seenStatus;
  return (
    <StatusRow
      leading={<SubmissionCover items={submission.items} />}
      status={t(`submissions.status.${status}`)}
      tone={STATUS_TONES[status]}
      title={submission.milestoneTitle}
      detail={submission.returnedAt ? describeReview(submission) : describeReceipt(submission)}
      onPress={() => navigation.navigate('Feedback', { submissionId: submission.id })}
    />
  );
}

/** Submissions that are unsent, newly returned, or waiting for a review or another version. */
export function RecentSubmissions({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const { data = [], refetchIfStale } = useOwnSubmissions();
  const unsentEdits = useUnsentSubmissions();
  const unreadIds = useUnreadSubjectIds();
  const isUnseen = ({ id }: Submission): boolean => unreadIds.has(id);
  useFocusEffect(refetchIfStale);

  const openSubmissions = uniqBy(data, ({ milestoneId }) => milestoneId)
    .filter(({ returnedAt, isRevisionRequested }) => !returnedAt || isRevisionRequested)
    .filter(({ milestoneId }) => dashboard.milestones.some(({ id }) => id === milestoneId))
    .filter(({ id }) => !unsentEdits.some(({ recordId }) => recordId === id))
    .slice(0, MAX_OPEN_COUNT);
  const returnedSubmissions = data.filter(({ returnedAt }) => returnedAt);
  const unseenSubmissions = uniqBy(returnedSubmissions, ({ milestoneId }) => milestoneId).filter(
    isUnseen,
  );
  const submissions = [...new Set([...unseenSubmissions, ...openSubmissions])];
  if (unsentEdits.length + submissions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('dashboard.submissions')} />
      <ListGroup>
        {unsentEdits.map((edit) => (
          <UnsentRow key={edit.id} edit={edit} />
        ))}
        {submissions.map((submission) => (
          <ReceivedRow
            key={submission.id}
            submission={submission}
            isUnseen={isUnseen(submission)}
          />
        ))}
      </ListGroup>
    </>
  );
}
