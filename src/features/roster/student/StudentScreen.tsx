import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RemindButton } from '@/components/announcements/RemindButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StudentSkeleton } from '@/components/students/StudentSkeleton';
import { Button } from '@/components/ui/Button';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { getErrorCode } from '@/lib/app-error';
import { useStudentReport } from '@/queries/enrollments/student-report';
import { useRosterEntry, type RosterSelection } from '../grades/use-roster-entry';
import { MissingStudentState } from '../MissingStudentState';
import { DeletedGrades } from './DeletedGrades';
import { OverdueWork } from './OverdueWork';
import { StudentMenu } from './StudentMenu';
import { StudentSummary } from './StudentSummary';
import { StudentWork } from './StudentWork';

export function StudentScreen({
  route: { params },
}: StaticScreenProps<RosterSelection>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStudentReport(params.enrollmentId);
  const report = query.data;
  // The roster's copy shows at once, and offline for a student who has never been opened.
  const rosterEntry = useRosterEntry(params).entry;
  const isMissing = query.error !== null && getErrorCode(query.error) === 'not_found';
  const entry = isMissing ? undefined : (report?.entry ?? rosterEntry);

  return (
    <Screen>
      <ScreenHeader
        title={t('roster.student.title')}
        subtitle={params.courseTitle}
        actions={entry && <StudentMenu entry={entry} />}
      />
      <ScreenScrollView onRefresh={query.refetch}>
        {isMissing ? (
          <MissingStudentState />
        ) : (
          <QueryState
            query={{ ...query, data: entry && { entry, report } }}
            errorTitle={t('roster.student.errorTitle')}
            skeleton={
              <>
                <StudentSkeleton />
                <SkeletonRows rowCount={4} />
              </>
            }
          >
            {(student) => (
              <>
                <StudentSummary {...student} />
                <OverdueWork {...student} />
                <StudentWork {...student} />
                <DeletedGrades revisions={report?.gradeRevisions ?? []} />
              </>
            )}
          </QueryState>
        )}
      </ScreenScrollView>
      {entry && (
        <BottomBar className="flex-row flex-wrap gap-2">
          {entry.overdueMilestoneTitles.length > 0 && (
            <RemindButton
              variant="tinted"
              className="grow"
              courseId={entry.courseId}
              students={[{ enrollmentId: entry.id, fullName: entry.student.fullName }]}
              milestoneTitles={entry.overdueMilestoneTitles}
            />
          )}
          <Button
            className="shrink grow-[2]"
            icon={Plus}
            label={t('roster.grades.add')}
            onPress={() => navigation.navigate('GradeEntry', params)}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
