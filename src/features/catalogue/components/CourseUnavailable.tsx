import { StackActions, useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SignInButton } from '@/components/SignInButton';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import type { DashboardEnrollment } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { WithdrawButton } from './WithdrawButton';

interface CourseUnavailableProps {
  enrollment: DashboardEnrollment | undefined;
}

export function CourseUnavailable({ enrollment }: CourseUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const catalogueAction = account
    ? StackActions.popTo('Tabs', { screen: 'Courses' })
    : StackActions.popTo('Catalogue');

  return (
    <Screen>
      <ScreenHeader actions={!account && <SignInButton />} />
      <ScreenScrollView>
        <EmptyState
          illustration={<ArtworkFan set="courses" />}
          title={t('catalogue.detail.unavailableTitle')}
          description={t('catalogue.detail.unavailableDescription')}
          action={{
            icon: Compass,
            label: t('auth.browseCourses'),
            onPress: () => navigation.dispatch(catalogueAction),
          }}
        />
        {enrollment?.status === 'applied' && (
          <WithdrawButton enrollment={enrollment} label={t('catalogue.withdrawal.applied.label')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
