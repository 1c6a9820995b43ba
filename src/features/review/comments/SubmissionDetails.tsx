import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { SyncMark } from '@/components/sync/SyncMark';
import { Text } from '@/components/ui/Text';
import { formatDateAs } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { Submission } from '@/services/generated/api';
import { TimelinessBadge } from '@/components/submissions/TimelinessBadge';

/** When the work was submitted, and the student's note. */
export function SubmissionDetails({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation();
  const { id, studentName, submittedAt, note } = submission;
  const time = formatDateAs(submittedAt, 'd MMM, HH:mm');

  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pb-1">
        <TimelinessBadge submission={submission} hasFullTime />
        <Text variant="caption" color="muted-foreground" className="shrink grow">
          {t('review.timeliness.submitted', { time })}
        </Text>
        <SyncMark recordId={id} />
      </View>
      {note ? (
        <View
          accessible
          role="note"
          aria-label={joinDetails([t('review.comments.note', { name: studentName }), note])}
          className="flex-row items-start gap-3 py-2"
        >
          <View>
            <Avatar person={{ fullName: studentName }} size={28} />
          </View>
          <Text color="muted-foreground" className="flex-1 pt-[3px]">
            {note}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
