import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit/array/groupBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemindButton } from '@/components/announcements/RemindButton';
import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import { useOverdueStudents } from '@/queries/console/console';
import type { OverdueStudent } from '@/services/generated/api';

interface StudentRowProps {
  entry: OverdueStudent;
  /** Every entry of the same course, `entry` among them. */
  courseEntries: OverdueStudent[];
}

/** The first row of a course also has the course's heading. */
function StudentRow({ entry, courseEntries }: StudentRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: enrollmentId, courseId, courseTitle, student } = entry;
  const index = courseEntries.indexOf(entry);

  return (
    <View className={index === courseEntries.length - 1 ? 'pb-4' : undefined}>
      {index === 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-3">
          <Text role="heading" variant="subheading" numberOfLines={3} className="shrink">
            {courseTitle}
          </Text>
          <RemindButton
            key={courseId}
            variant="tinted"
            size="small"
            courseId={courseId}
            students={courseEntries.map((other) => ({
              enrollmentId: other.id,
              fullName: other.student.fullName,
            }))}
          />
        </View>
      )}
      <ListGroupItem index={index} itemCount={courseEntries.length}>
        <ListRow
          title={student.fullName}
          subtitle={joinDetails(entry.overdueMilestoneTitles)}
          leading={<Avatar person={student} />}
          hasChevron
          onPress={() => navigation.navigate('Student', { courseId, courseTitle, enrollmentId })}
        />
      </ListGroupItem>
    </View>
  );
}

export function OverdueStudentsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOverdueStudents();
  const entriesByCourseId = groupBy(query.data ?? [], ({ courseId }) => courseId);

  return (
    <Screen>
      <ScreenHeader title={t('today.students.title')} subtitle={t('today.students.subtitle')} />
      <QueryList
        query={query}
        errorTitle={t('today.students.errorTitle')}
        skeleton={<SkeletonRows rowCount={5} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title={t('today.students.emptyTitle')}
            description={t('today.students.emptyDescription')}
          />
        }
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => (
          <StudentRow entry={entry} courseEntries={entriesByCourseId[entry.courseId] ?? []} />
        )}
      />
    </Screen>
  );
}
