import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import { usePreference } from '@/hooks/use-preference';
import type { Dashboard } from '@/services/generated/api';
import { intendedCoursePreference } from '@/stores/intended-course';
import { SuggestedCourses } from './SuggestedCourses';

export function DashboardEmptyState({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [intendedCourseId] = usePreference(intendedCoursePreference);
  return (
    <>
      <EmptyState
        illustration={<ArtworkFan set="courses" />}
        title={t('dashboard.emptyTitle')}
        description={t('dashboard.emptyDescription')}
        action={{
          // The intended course's card has the screen's primary action.
          variant: intendedCourseId ? 'tinted' : 'primary',
          icon: Compass,
          label: t('dashboard.browseCourses'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Courses' }),
        }}
      />
      <SuggestedCourses dashboard={dashboard} />
    </>
  );
}
