import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { ListGroup } from '@/components/ui/ListGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useProfile } from '@/queries/profile';
import { AppearanceRow } from './components/AppearanceRow';
import { DownloadsRow } from './components/DownloadsRow';
import { ProfileSummary } from './components/ProfileSummary';
import { SignOutRow } from './components/SignOutRow';
import { StudyStats } from './components/StudyStats';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();

  return (
    <Screen>
      <TabHeader title={t('profile.title')} />
      <ScreenScrollView onRefresh={profile.refetch}>
        <QueryState
          query={profile}
          skeleton={<SkeletonRows rowCount={1} />}
          errorTitle={t('profile.errorTitle')}
        >
          {(user) => <ProfileSummary user={user} />}
        </QueryState>
        <StudyStats />
        <ListGroup>
          <DownloadsRow />
          <AppearanceRow />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
