import { xorBy } from 'es-toolkit/array/xorBy';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { getPagingProps } from '@/components/layout/paging-props';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useRoster } from '@/queries/enrollments/roster';
import type { AnnouncementRecipient } from '@/services/generated/api';
import { RecipientOption } from './RecipientOption';

export type Recipient = Pick<AnnouncementRecipient, 'enrollmentId' | 'fullName'>;

interface RecipientPickerProps {
  courseId: string;
  value: Recipient[];
  onChange(value: Recipient[]): void;
  onDone(): void;
}

export function RecipientPicker({
  courseId,
  value,
  onChange,
  onDone,
}: RecipientPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const roster = useRoster(courseId, searchText);
  const toggleRecipient = (recipient: Recipient): void =>
    onChange(xorBy(value, [recipient], ({ enrollmentId }) => enrollmentId));

  return (
    <Screen>
      <ScreenHeader
        title={t('announcements.chooseStudents')}
        subtitle={t('announcements.chosenCount', { count: value.length })}
      />
      <QueryList
        query={roster}
        header={
          <SearchField
            placeholder={t('roster.students.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        skeleton={<SkeletonRows rowCount={5} />}
        errorTitle={t('roster.students.errorTitle')}
        emptyState={
          <EmptyState
            icon={Users}
            tone="neutral"
            title={t(searchText ? 'search.noMatchTitle' : 'announcements.noRecipients')}
          />
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, student }, index }) => (
          <ListGroupItem index={index} itemCount={roster.data?.length ?? 0}>
            <RecipientOption
              student={student}
              isChecked={value.some(({ enrollmentId }) => enrollmentId === id)}
              onPress={() => toggleRecipient({ enrollmentId: id, fullName: student.fullName })}
            />
          </ListGroupItem>
        )}
        {...getPagingProps(roster)}
      />
      <BottomBar>
        <Button label={t('common.done')} onPress={onDone} />
      </BottomBar>
    </Screen>
  );
}
