import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { GradeTile } from '@/components/grades/GradeTile';
import { describeReceipt, describeReview } from '@/components/submissions/submission-text';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { Submission } from '@/services/generated/api';
import { ItemStrip } from './ItemStrip';

function VersionRow({
  submission,
  isLatest,
}: {
  submission: Submission;
  isLatest: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, version, items, grade, returnedAt } = submission;
  const openFeedback = (): void => navigation.navigate('Feedback', { submissionId: id });
  return (
    <>
      <ListRow
        title={joinDetails([
          t('submissions.version', { version }),
          t('submissions.itemCount', { count: items.length }),
        ])}
        subtitle={describeReceipt(submission)}
        leading={
          grade ? (
            <GradeTile grade={grade} />
          ) : (
            <IconTile icon={returnedAt ? MessageCircle : Check} />
          )
        }
        hasChevron
        onPress={openFeedback}
      >
        {returnedAt && (
          <Text variant="caption" color="primary" className="font-semibold">
            {describeReview(submission)}
          </Text>
        )}
      </ListRow>
      {isLatest && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={openFeedback}
          className="px-4 pb-4 active:opacity-60"
        >
          <ItemStrip items={items} />
        </Pressable>
      )}
    </>
  );
}

/** `versions` are newest first. */
export function VersionList({ versions }: { versions: Submission[] }): ReactElement {
  return (
    <ListGroup>
      {versions.map((submission, index) => (
        <VersionRow key={submission.id} submission={submission} isLatest={index === 0} />
      ))}
    </ListGroup>
  );
}
