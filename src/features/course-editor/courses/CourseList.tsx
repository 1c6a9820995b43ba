import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryList } from '@/components/layout/QueryList';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { matchesSearchQuery } from '@server/features/search/search.rules';
import { useStaffCourses } from '../queries/staff-courses';
import { CourseRow } from './CourseRow';

export function CourseList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStaffCourses();
  const [searchText, setSearchText] = useState('');
  const isCatalogueEmpty = query.data?.length === 0;
  const courses = query.data?.filter(({ title }) => matchesSearchQuery(title, searchText));

  return (
    <QueryList
      query={{ ...query, data: courses }}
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
          <EmptyState
            illustration={<ArtworkFan set="courses" />}
            title={t('staff.console.emptyTitle')}
            description={t('staff.console.emptyDescription')}
            action={{
              icon: Plus,
              label: t('staff.console.createFirst'),
              onPress: () => navigation.navigate('NewCourse'),
            }}
          />
        ) : (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('staff.console.noMatchTitle')}
            description={t('staff.console.noMatchDescription')}
          />
        )
      }
      keyExtractor={(course) => course.id}
      renderItem={({ item }) => (
        <View className="pb-3">
          <CourseRow course={item} />
        </View>
      )}
    />
  );
}
