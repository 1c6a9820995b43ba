import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsavedText } from '@/components/forms/UnsavedText';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { joinDetails } from '@/lib/join-details';
import { MissingStudentState } from '../MissingStudentState';
import { getNewGradeDraftId } from './draft-ids';
import { GradeEntry } from './GradeEntry';
import { OpenPortfolioButton } from './OpenPortfolioButton';
import { useRosterEntry, type RosterSelection } from './use-roster-entry';

type GradeEntryScreenProps = StaticScreenProps<
  RosterSelection & {
    /** The label of the previous student's grade, or the title of a gradebook column. */
    initialLabel?: string;
    /** The milestone of that column. */
    milestoneId?: string;
  }
>;

export function GradeEntryScreen({ route: { params } }: GradeEntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, entry, isMissing, nextEnrollmentId, gradeLabels } = useRosterEntry(params);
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
          query={query}
          gradeLabels={gradeLabels}
          milestoneId={params.milestoneId}
          entry={entry}
          initialLabel={params.initialLabel ?? ''}
          onNextStudent={
            nextEnrollmentId
              ? (initialLabel) =>
                  navigation.navigate('GradeEntry', {
                    ...params,
                    enrollmentId: nextEnrollmentId,
                    initialLabel,
                  })
              : undefined
          }
        />
      ) : (
        <ScreenScrollView onRefresh={query.refetch}>
          {isMissing ? (
            <>
              <MissingStudentState />
              <UnsavedText draftId={getNewGradeDraftId(params.enrollmentId)} />
            </>
          ) : (
            <QueryState
              query={query}
              skeleton={<SkeletonRows rowCount={3} />}
              errorTitle={t('roster.student.errorTitle')}
            >
              {() => null}
            </QueryState>
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
