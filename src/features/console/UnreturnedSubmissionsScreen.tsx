import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RowThumbnail } from '@/components/projects/RowThumbnail';
import { ReviewBadges } from '@/components/submissions/ReviewBadges';
import { SyncMark } from '@/components/sync/SyncMark';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { joinDetails } from '@/lib/join-details';
import { useUnreturnedSubmissions } from '@/queries/console/console';

export function UnreturnedSubmissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUnreturnedSubmissions();
  const submissions = query.data ?? [];

  function openReview(submissionId: string): void {
    const sequence = submissions.map(({ id, milestoneId, enrollmentId, studentId }) => ({
      id,
      milestoneId,
      enrollmentId,
      studentId,
    }));
    navigation.navigate('Review', { submissionId, sequence });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('today.submissions.title')}
        subtitle={t('today.submissions.subtitle')}
      />
      <QueryList
        query={query}
        errorTitle={t('today.submissions.errorTitle')}
        skeleton={<SkeletonRows rowCount={5} />}
        emptyState={
          <EmptyState
            icon={Images}
            title={t('today.submissions.emptyTitle')}
            description={t('today.submissions.emptyDescription')}
          />
        }
        keyExtractor={(submission) => submission.id}
        renderItem={({ item: submission, index }) => (
          <ListGroupItem index={index} itemCount={submissions.length}>
            <ListRow
              title={submission.studentName}
              subtitle={joinDetails([submission.milestoneTitle, submission.courseTitle])}
              leading={<RowThumbnail item={submission.cover} />}
              hasChevron
              onPress={() => openReview(submission.id)}
            >
              <ReviewBadges submission={submission} impliedStatus="to_review" />
              <SyncMark recordId={submission.id} className="mt-1" />
            </ListRow>
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
