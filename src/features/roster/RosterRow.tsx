import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { CourseProgressBar } from '@/components/CourseProgressBar';
import { SyncMark } from '@/components/sync/SyncMark';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { RosterEntry } from '@/services/generated/api';

function StatusCaption({ entry }: { entry: RosterEntry }): ReactElement {
  const { t } = useTranslation();
  const overdueCount = entry.overdueMilestoneTitles.length;
  if (overdueCount > 0) {
    return (
      <Text variant="caption" color="danger" className="font-semibold">
        {t('roster.students.overdueCount', { count: overdueCount })}
      </Text>
    );
  }
  if (entry.status === 'completed') {
    return (
      <Text variant="caption" color="primary" className="font-semibold">
        {t('common.enrollmentStatus.completed')}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="muted-foreground">
      {t('roster.students.gradeCount', { count: entry.grades.length })}
    </Text>
  );
}

export function RosterRow({
  entry,
  onPress,
}: {
  entry: RosterEntry;
  onPress(): void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <Avatar person={entry.student} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" numberOfLines={3} className="shrink">
            {entry.student.fullName}
          </Text>
          <StatusCaption entry={entry} />
        </View>
        {entry.overdueMilestoneTitles.length > 0 && (
          <Text variant="caption" color="muted-foreground" numberOfLines={1} className="-mt-1">
            {joinDetails(entry.overdueMilestoneTitles)}
          </Text>
        )}
        {/* The key keeps a recycled cell from animating from another student's progress. */}
        <CourseProgressBar key={entry.id} percent={entry.progressPct} />
        <SyncMark recordId={entry.id} />
      </View>
      <Icon icon={ChevronRight} size={18} color="muted-foreground" />
    </Pressable>
  );
}
