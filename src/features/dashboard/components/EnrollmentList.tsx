import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Dashboard } from '@/services/generated/api';
import { selectListedEnrollments } from '../dashboard-selectors';
import { EnrollmentCard } from './EnrollmentCard';
import { SuggestedCourses } from './SuggestedCourses';

export function EnrollmentList({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enrollments = selectListedEnrollments(dashboard);

  if (enrollments.length === 0) {
    return (
      <>
        <EmptyState
          illustration={<ArtworkFan set="courses" />}
          title={t('dashboard.emptyTitle')}
          description={t('dashboard.emptyDescription')}
          action={{
            icon: Compass,
            label: t('dashboard.browseCourses'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Courses' }),
          }}
        />
        <SuggestedCourses dashboard={dashboard} />
      </>
    );
  }
  return (
    <>
      <SectionHeader title={t('dashboard.myCourses')} />
      <View className="gap-3">
        {enrollments.map((enrollment) => (
          <EnrollmentCard key={enrollment.id} enrollment={enrollment} />
        ))}
      </View>
    </>
  );
}
