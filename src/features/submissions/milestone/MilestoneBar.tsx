import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { useMilestoneToggle } from '@/components/milestones/use-milestone-toggle';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { describeErrorCode } from '@/lib/error-messages';
import { isRefusedSubmission } from '@/queries/submissions/unsent-submissions';
import type { StudentMilestone } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { SUBMISSION_LIMITS } from '@server/features/submissions/submissions.rules';
import type { MilestoneVersions } from '../use-milestone-versions';

interface MilestoneBarProps {
  milestone: StudentMilestone;
  versions: MilestoneVersions;
}

/** The action that completes the milestone: a submission, its module, or a tick. */
export function MilestoneBar({
  milestone,
  versions: { nextVersion, receivedVersions, unsentEdits },
}: MilestoneBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutationQueue } = useSession();
  const toggleCompletion = useMilestoneToggle(milestone);
  const { id: milestoneId, courseId, moduleId, completedAt, requiresSubmission } = milestone;
  const interruptedEdit = unsentEdits.findLast(
    (edit) => edit.errorCode && !isRefusedSubmission(edit),
  );

  function getButtonProps(): ButtonProps {
    if (interruptedEdit) {
      return {
        icon: Send,
        label: t('submissions.delivery.resend'),
        onPress: () => mutationQueue.retryMutation(interruptedEdit),
      };
    }
    if (requiresSubmission) {
      const isRevisionDue = unsentEdits.length === 0 && receivedVersions[0]?.isRevisionRequested;
      return {
        icon: Send,
        variant: nextVersion === 1 || isRevisionDue ? 'primary' : 'tinted',
        label: t(nextVersion === 1 ? 'submissions.start' : 'submissions.startVersion'),
        onPress: () => navigation.navigate('NewSubmission', { courseId, milestoneId }),
      };
    }
    if (moduleId) {
      return {
        icon: BookOpen,
        label: t('submissions.milestone.openModule'),
        onPress: () => navigation.navigate('Module', { courseId, moduleId }, { pop: true }),
      };
    }
    return completedAt
      ? {
          variant: 'outline',
          label: t('submissions.milestone.markNotDone'),
          onPress: toggleCompletion,
        }
      : { icon: Check, label: t('submissions.milestone.markDone'), onPress: toggleCompletion };
  }

  return (
    <BottomBar>
      {!interruptedEdit && nextVersion > SUBMISSION_LIMITS.versionCount.max ? (
        <Notice tone="neutral" message={describeErrorCode('version_limit_reached')} />
      ) : (
        <Button {...getButtonProps()} />
      )}
    </BottomBar>
  );
}
