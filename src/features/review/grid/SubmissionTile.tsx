import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradeTile } from '@/components/grades/GradeTile';
import { WorkImage } from '@/components/projects/WorkImage';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { SubmissionSummary } from '@/services/generated/api';
import { TimelinessBadge } from '@/components/submissions/TimelinessBadge';

interface SubmissionTileProps {
  studentName: string;
  submission: SubmissionSummary;
  onPress(): void;
}

export function SubmissionTile({
  studentName,
  submission,
  onPress,
}: SubmissionTileProps): ReactElement {
  const { t } = useTranslation();
  const { id, cover, version, grade, itemCount, submittedAt, isRevisionRequested } = submission;

  return (
    // Reversed, so that a screen reader starts with the student's name.
    <SpringPressable onPress={onPress} surfaceClassName="flex-col-reverse gap-2">
      <View className="gap-0.5 px-1">
        <Text variant="label" numberOfLines={1}>
          {studentName}
        </Text>
        <Text variant="caption" color="muted-foreground" numberOfLines={1}>
          {joinDetails([t('review.list.itemCount', { count: itemCount }), formatDate(submittedAt)])}
        </Text>
      </View>
      <View className="aspect-square overflow-hidden rounded-card border border-border">
        <WorkImage item={cover} />
        <View className="absolute inset-2.5 justify-between">
          <View className="flex-row justify-between gap-1">
            <View className="shrink">
              {version > 1 && <Badge tone="interior" label={t('comments.version', { version })} />}
            </View>
            {grade && <GradeTile grade={grade} />}
          </View>
          <View className="gap-1">
            <SyncMark recordId={id} />
            {isRevisionRequested && (
              <Badge tone="fashion" icon={RotateCw} label={t('review.grade.revisionRequested')} />
            )}
            <TimelinessBadge submission={submission} />
          </View>
        </View>
      </View>
    </SpringPressable>
  );
}
