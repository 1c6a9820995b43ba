import { useIsFocused, useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { TabHeaderButton } from '@/components/layout/TabHeaderButton';
import { RemindersRow } from '@/components/reminders/RemindersRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useOpenPrivacyPolicy } from '@/hooks/use-open-privacy-policy';
import { useIsStudent } from '@/hooks/use-role';
import { useProfile } from '@/queries/profile/profile';
import { AppearanceRow } from './components/AppearanceRow';
import { DownloadsRow } from './components/DownloadsRow';
import { ExportRow } from './components/ExportRow';
import { NotificationMailRow } from './components/NotificationMailRow';
import { ProfileSummary } from './components/ProfileSummary';
import { SettingsRow } from './components/SettingsRow';
import { SignOutRow } from './components/SignOutRow';
import { StorageUsageRow } from './components/StorageUsageRow';
import { StudyStats } from './components/StudyStats';
import { useStorageUsage } from './queries/storage-usage';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStudent = useIsStudent();
  const isFocused = useIsFocused();
  const profile = useProfile();
  const storageUsage = useStorageUsage(isStudent && isFocused);
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <Screen>
      <TabHeader
        title={t('profile.title')}
        action={
          profile.data && (
            <TabHeaderButton
              variant="tinted"
              icon={Pencil}
              label={t('common.edit')}
              accessibilityLabel={t('profile.edit.title')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          )
        }
      />
      <ScreenScrollView
        onRefresh={() => Promise.all([profile.refetch(), isStudent && storageUsage.refetch()])}
      >
        <QueryState
          query={profile}
          skeleton={<SkeletonRows rowCount={1} />}
          errorTitle={t('profile.errorTitle')}
        >
          {(user) => <ProfileSummary user={user} />}
        </QueryState>
        {isStudent && <StudyStats />}
        <ListGroup>
          {storageUsage.data && <StorageUsageRow {...storageUsage.data} />}
          <DownloadsRow />
          {isStudent && <RemindersRow />}
          {profile.data && <NotificationMailRow user={profile.data} />}
          <AppearanceRow />
        </ListGroup>
        <ListGroup>
          <SettingsRow
            icon={KeyRound}
            title={t('account.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SettingsRow
            icon={ShieldCheck}
            title={t('account.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
          <ExportRow />
          <SignOutRow />
          <SettingsRow
            icon={Trash}
            title={t('account.deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
