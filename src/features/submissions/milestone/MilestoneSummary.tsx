import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLongTitle } from '@/components/layout/is-long-title';
import { describeDeadline } from '@/components/milestones/deadline';
import { getMilestoneStatus, MILESTONE_TONES } from '@/components/milestones/milestone-status';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { isRefusedSubmission } from '@/queries/submissions/unsent-submissions';
import type { StudentMilestone } from '@/services/generated/api';
import type { MilestoneProps } from '../MilestoneLoader';
import type { MilestoneVersions } from '../use-milestone-versions';
import { DeliveryCard } from './DeliveryCard';
import { VersionList } from './VersionList';

const STATUS_TONES = {
  missing: 'neutral',
  unsent: 'warning',
  submitted: 'primary',
  late: 'warning',
  returned: 'primary',
  revisionRequested: 'interior',
} as const;

function getStudentStatus(
  { completedAt }: StudentMilestone,
  { unsentEdits, receivedVersions: [latest] }: MilestoneVersions,
): keyof typeof STATUS_TONES {
  if (!unsentEdits.every(isRefusedSubmission)) return 'unsent';
  if (!latest) return completedAt && unsentEdits.length === 0 ? 'submitted' : 'missing';
  if (latest.returnedAt) return latest.isRevisionRequested ? 'revisionRequested' : 'returned';
  return latest.isLate ? 'late' : 'submitted';
}

export function MilestoneSummary({
  content: { enrollment },
  milestone,
  versions,
}: MilestoneProps & { versions: MilestoneVersions }): ReactElement {
  const { t } = useTranslation();
  const { id, title, requiresSubmission, completedAt, instructions } = milestone;
  const { unsentEdits, receivedVersions } = versions;
  const dueStatus = enrollment && !completedAt ? getMilestoneStatus(milestone) : 'later';
  const status = getStudentStatus(milestone, versions);
  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant={isLongTitle(title) ? 'heading' : 'title'}>
          {title}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge
            tone={MILESTONE_TONES[dueStatus]}
            icon={Clock}
            label={describeDeadline(milestone)}
          />
          {requiresSubmission && enrollment && (
            <Badge tone={STATUS_TONES[status]} label={t(`submissions.status.${status}`)} />
          )}
          {!requiresSubmission && completedAt && (
            <Badge tone="primary" icon={Check} label={t('learning.milestone.done')} />
          )}
          {!requiresSubmission && <SyncMark recordId={id} />}
        </View>
      </View>
      {unsentEdits.map((edit) => (
        <DeliveryCard key={edit.id} edit={edit} />
      ))}
      {receivedVersions.length > 0 && <VersionList versions={receivedVersions} />}
      {instructions && unsentEdits.length + receivedVersions.length > 0 ? (
        <SectionHeader title={t('submissions.milestone.instructions')} />
      ) : null}
    </>
  );
}
