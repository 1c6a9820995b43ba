import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyCatalogueState } from '@/components/EmptyCatalogueState';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryList } from '@/components/layout/QueryList';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/use-today';
import { matchesSearchQuery } from '@server/features/search/search.rules';
import { useStaffCourses } from '../queries/staff-courses';
import { listCourseRows } from './course-groups';
import { CourseRow } from './CourseRow';

export function CourseList(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useStaffCourses();
  const [searchText, setSearchText] = useState('');
  const isCatalogueEmpty = query.data?.length === 0;
  const courses = query.data?.filter(({ title }) => matchesSearchQuery(title, searchText));

  return (
    <QueryList
      query={{ ...query, data: courses && listCourseRows(courses, today) }}
      errorTitle={t('catalogue.errorTitle')}
      skeleton={<SkeletonRows rowCount={5} />}
      header={
        !isCatalogueEmpty && (
          <SearchField
            placeholder={t('staff.console.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      emptyState={
        isCatalogueEmpty ? (
          <EmptyCatalogueState />
        ) : (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('staff.console.noMatchTitle')}
            description={t('staff.console.noMatchDescription')}
          />
        )
      }
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Text
            role="heading"
            variant="overline"
            color="muted-foreground"
            className="px-1 pb-2 pt-1"
          >
            {t(`staff.console.groups.${row}`)}
          </Text>
        ) : (
          <View className="pb-3">
            <CourseRow course={row} />
          </View>
        )
      }
    />
  );
}
