import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useProfile } from '@/queries/profile/profile';
import { ProfileForm } from './components/ProfileForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();

  return (
    <Screen>
      <ScreenHeader title={t('profile.edit.title')} />
      {profile.data ? (
        <ProfileForm user={profile.data} />
      ) : (
        <ScreenScrollView>
          <QueryState
            query={profile}
            skeleton={<SkeletonRows rowCount={4} />}
            errorTitle={t('profile.errorTitle')}
          >
            {() => null}
          </QueryState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
