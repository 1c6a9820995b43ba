import { range } from 'es-toolkit/math/range';
import Images from 'lucide-react-native/icons/images';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryList } from '@/components/layout/QueryList';
import { useColumnCount } from '@/components/projects/use-column-count';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { mergeClasses } from '@/lib/class-names';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { filterRoster, type RosterStatus } from '@/queries/submissions/roster-status';
import type { MilestoneRosterEntry } from '@/services/generated/api';
import { SubmissionTile } from './SubmissionTile';

interface SubmissionGridProps {
  roster: SavedQuery<MilestoneRosterEntry[]>;
  status: RosterStatus;
  header: ReactNode;
  onOpen(submissionId: string): void;
}

function GridSkeleton(): ReactElement {
  return (
    <View className="-mx-1.5 flex-row flex-wrap">
      <View className="w-full px-1.5 pb-7">
        <Skeleton className="h-16 rounded-[24px]" />
      </View>
      {range(4).map((index) => (
        <View key={index} className="w-1/2 gap-2 px-1.5 pb-4">
          <Skeleton className="aspect-square rounded-card" />
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-3.5 w-1/2" />
        </View>
      ))}
    </View>
  );
}

/** The entries of `roster` that have `status`: tiles, or rows for students without a submission. */
export function SubmissionGrid({
  roster,
  status,
  header,
  onOpen,
}: SubmissionGridProps): ReactElement {
  const { t } = useTranslation();
  const tileColumnCount = useColumnCount(2);
  const columnCount = status === 'missing' ? 1 : tileColumnCount;
  const entries = roster.data && filterRoster(roster.data, status);

  function renderEntry(
    { studentName, submission }: MilestoneRosterEntry,
    index: number,
  ): ReactElement {
    if (!submission) {
      return (
        <ListGroupItem index={index} itemCount={entries?.length ?? 0}>
          <ListRow
            title={studentName}
            subtitle={t('review.list.notSubmitted')}
            leading={<Avatar person={{ fullName: studentName }} />}
          />
        </ListGroupItem>
      );
    }
    const gapClass = columnCount > 1 && (index % 2 === 0 ? 'pr-1.5' : 'pl-1.5');
    return (
      <View className={mergeClasses('pb-4', gapClass)}>
        <SubmissionTile
          studentName={studentName}
          submission={submission}
          onPress={() => onOpen(submission.id)}
        />
      </View>
    );
  }

  return (
    <QueryList
      key={status}
      query={{ ...roster, data: entries }}
      header={header}
      skeleton={<GridSkeleton />}
      errorTitle={t('review.list.errorTitle')}
      emptyState={
        <EmptyState
          icon={status === 'missing' ? UserCheck : Images}
          title={t(`review.list.emptyTitle.${status}`)}
          description={t(`review.list.emptyDescription.${status}`)}
        />
      }
      numColumns={columnCount}
      keyExtractor={({ enrollmentId }) => enrollmentId}
      renderItem={({ item, index }) => renderEntry(item, index)}
    />
  );
}
