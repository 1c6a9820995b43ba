import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsavedText } from '@/components/forms/UnsavedText';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { joinDetails } from '@/lib/join-details';
import { getNewGradeDraftId } from './draft-ids';
import { GradeEntry } from './GradeEntry';
import { OpenPortfolioButton } from './OpenPortfolioButton';
import { useRosterEntry } from './use-roster-entry';

type GradeEntryScreenProps = StaticScreenProps<{
  courseId: string;
  courseTitle: string;
  enrollmentId: string;
  /** The roster's search, whose results determine the next student. */
  searchText: string;
  /** The label of the previous student's grade. */
  initialLabel?: string;
}>;

export function GradeEntryScreen({ route: { params } }: GradeEntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roster, entry, nextEntry } = useRosterEntry(params);
  const progress = entry && t('common.percent', { percent: entry.progressPct });

  return (
    <Screen>
      <ScreenHeader
        title={entry?.student.fullName}
        subtitle={joinDetails([progress, params.courseTitle])}
        actions={entry?.hasSharedPortfolio && <OpenPortfolioButton ownerId={entry.student.id} />}
      />
      {entry ? (
        <GradeEntry
          key={entry.id}
          roster={roster}
          entry={entry}
          initialLabel={params.initialLabel ?? ''}
          onNextStudent={
            nextEntry &&
            ((initialLabel) =>
              navigation.navigate('GradeEntry', {
                ...params,
                enrollmentId: nextEntry.id,
                initialLabel,
              }))
          }
        />
      ) : (
        <ScreenScrollView onRefresh={roster.refetch}>
          <QueryState
            query={roster}
            skeleton={<SkeletonRows rowCount={3} />}
            errorTitle={t('roster.students.errorTitle')}
          >
            {() => (
              <>
                <EmptyState
                  icon={UserRoundX}
                  title={t('roster.student.missingTitle')}
                  description={t('roster.student.missingDescription')}
                />
                <UnsavedText draftId={getNewGradeDraftId(params.enrollmentId)} />
              </>
            )}
          </QueryState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
