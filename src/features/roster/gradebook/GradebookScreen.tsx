import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { useCourseContent } from '@/queries/courses/course-content';
import type { CourseContent, GradebookRow } from '@/services/generated/api';
import { GRADEBOOK_FILTERS } from '@server/features/gradebook/gradebook.rules';
import { RosterExportButton } from '../RosterExportButton';
import { GradebookContent } from './GradebookContent';
import { GradebookSkeleton } from './GradebookSkeleton';
import { useGradebook } from './use-gradebook';

const FILTERS = ['all', ...GRADEBOOK_FILTERS] as const;
const COUNT_FIELDS = {
  all: 'studentCount',
  ungraded: 'ungradedCount',
  behind: 'behindCount',
} as const;

/** The table scrolls by itself, so it is not in a `ScreenScrollView`. */
function TableContainer({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 gap-4 px-5 pt-1" style={{ paddingBottom: bottom + 12 }}>
      {children}
    </View>
  );
}

function CourseGradebook({ content }: { content: CourseContent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const gradebook = useGradebook(content, filter === 'all' ? undefined : filter);
  const { course } = content;
  const sequence = gradebook.rows.data?.map(({ id }) => id) ?? [];
  const [enrollmentId] = sequence;
  const hasTable = sequence.length > 0 && gradebook.assessments.length > 0;
  const addAction =
    enrollmentId === undefined
      ? undefined
      : {
          icon: Plus,
          label: t('roster.gradebook.add'),
          onPress: () =>
            navigation.navigate('GradeEntry', {
              courseId: course.id,
              courseTitle: course.title,
              enrollmentId,
              sequence,
            }),
        };

  function renderRows(rows: GradebookRow[]): ReactElement {
    if (rows.length === 0) {
      return (
        <EmptyState
          icon={filter === 'all' ? UsersRound : CircleCheck}
          title={t(`roster.gradebook.emptyTitle.${filter}`)}
          description={t(`roster.gradebook.emptyDescription.${filter}`)}
        />
      );
    }
    if (gradebook.assessments.length === 0) {
      return (
        <EmptyState
          icon={GraduationCap}
          title={t('roster.gradebook.noGradesTitle')}
          description={t('roster.gradebook.noGradesDescription')}
          action={addAction}
        />
      );
    }
    return <GradebookContent key={filter} course={course} gradebook={gradebook} />;
  }

  const body = (
    <QueryState
      query={gradebook.rows}
      errorTitle={t('roster.gradebook.errorTitle')}
      skeleton={<GradebookSkeleton />}
    >
      {renderRows}
    </QueryState>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('roster.gradebook.title')}
        subtitle={course.title}
        actions={
          <>
            <RosterExportButton course={course} />
            {addAction && hasTable && <IconButton variant="primary" {...addAction} />}
          </>
        }
      />
      <View className="px-5 pb-3">
        <ChipGroup
          label={t('roster.gradebook.filter')}
          options={FILTERS.map((value) => ({
            value,
            label: t(`roster.gradebook.filters.${value}`),
            detail: gradebook.summary?.[COUNT_FIELDS[value]].toString(),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {hasTable ? (
        <TableContainer>{body}</TableContainer>
      ) : (
        <ScreenScrollView onRefresh={gradebook.rows.refetch}>{body}</ScreenScrollView>
      )}
    </Screen>
  );
}

export function GradebookScreen({ route }: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useCourseContent(route.params.courseId);
  if (query.data) return <CourseGradebook content={query.data} />;
  return (
    <QueryScreen
      title={t('roster.gradebook.title')}
      query={query}
      errorTitle={t('roster.gradebook.errorTitle')}
      skeleton={<GradebookSkeleton />}
    >
      {() => null}
    </QueryScreen>
  );
}
