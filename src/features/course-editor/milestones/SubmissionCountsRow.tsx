import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { joinDetails } from '@/lib/join-details';
import { ROSTER_STATUSES } from '@/queries/submissions/roster-status';
import { useStatusCounts } from '@/queries/submissions/use-status-counts';
import { TONES } from '@/theme/tones';

interface SubmissionCountsRowProps {
  courseId: string;
  milestoneId: string;
  title: string;
}

/** A milestone's submission counts, as the button that opens its submissions. */
export function SubmissionCountsRow({
  courseId,
  milestoneId,
  title,
}: SubmissionCountsRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useStatusCounts(courseId, milestoneId);
  const hasOpenWork = counts !== undefined && counts.to_review + counts.ready > 0;
  const { color, backgroundClass } = TONES[hasOpenWork ? 'primary' : 'neutral'];
  const summary = joinDetails(
    ROSTER_STATUSES.map((status) =>
      counts?.[status] ? t(`review.list.counts.${status}`, { count: counts[status] }) : null,
    ),
  );

  return (
    <SpringPressable
      aria-label={joinDetails([t('review.list.open', { title }), summary])}
      onPress={() => navigation.navigate('Submissions', { courseId, milestoneId })}
      className="px-3 pb-3"
      surfaceClassName={mergeClasses(
        'min-h-11 flex-row items-center gap-2 rounded-thumbnail py-2.5 pl-3.5 pr-2',
        backgroundClass,
      )}
    >
      <View className="flex-1">
        <Text variant="control" color={color}>
          {t('review.list.title')}
        </Text>
        {summary ? (
          <Text variant="caption" color={color}>
            {summary}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRight} size={18} color={color} />
    </SpringPressable>
  );
}
