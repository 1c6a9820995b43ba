import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPagingProps } from '@/components/layout/paging-props';
import { QueryList } from '@/components/layout/QueryList';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { SearchField } from '@/components/ui/SearchField';
import { useRoster } from '@/queries/enrollments/roster';
import { useInvitations } from '@/queries/invitations/invitations';
import type { Course } from '@/services/generated/api';
import { RosterActions } from './RosterActions';
import { RosterBar } from './RosterBar';
import { RosterEmptyState } from './RosterEmptyState';
import { RosterRow } from './RosterRow';
import { RosterSkeleton } from './RosterSkeleton';
import { RosterStats } from './RosterStats';
import { UnansweredNotice } from './UnansweredNotice';

export function Roster({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const roster = useRoster(course.id, searchText);
  const summary = roster.firstPage?.summary;
  const hasStudents = summary !== undefined && summary.studentCount > 0;
  const invitations = useInvitations(course.id);
  useFocusEffect(invitations.refetchIfStale);

  function openStudent(enrollmentId: string): void {
    const { id: courseId, title: courseTitle } = course;
    navigation.navigate('Student', { courseId, courseTitle, enrollmentId, searchText });
  }

  return (
    <>
      <QueryList
        query={{ ...roster, refetch: () => Promise.all([roster.refetch(), invitations.refetch()]) }}
        errorTitle={t('roster.students.errorTitle')}
        header={
          <>
            {hasStudents && <RosterStats summary={summary} />}
            {hasStudents && <RosterActions courseId={course.id} />}
            <UnansweredNotice
              courseId={course.id}
              invitationCount={invitations.data?.length ?? 0}
            />
            {hasStudents && (
              <SearchField
                placeholder={t('roster.students.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </>
        }
        skeleton={<RosterSkeleton hasHeader={!hasStudents} />}
        emptyState={
          <RosterEmptyState
            hasStudents={hasStudents}
            isPublished={course.published}
            onClearSearch={() => setSearchText('')}
          />
        }
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry, index }) => (
          <ListGroupItem index={index} itemCount={roster.data?.length ?? 0}>
            <RosterRow entry={entry} onPress={() => openStudent(entry.id)} />
          </ListGroupItem>
        )}
        ListFooterComponentStyle={{ paddingTop: 16 }}
        {...getPagingProps(roster)}
      />
      {summary && <RosterBar courseId={course.id} hasStudents={hasStudents} />}
    </>
  );
}
