import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationMenu, type InvitationMenuState } from '@/components/invitations/InvitationMenu';
import { BottomBar } from '@/components/layout/BottomBar';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useStaffDirectory } from '@/queries/staff/staff-directory';
import { useSession } from '@/session/session-context';
import { InviteStaffForm } from './InviteStaffForm';
import { StaffLists } from './StaffLists';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();
  const query = useStaffDirectory();
  const isManager =
    query.data?.members.find(({ id }) => id === account?.id)?.canManageStaff ?? false;
  const [menuState, setMenuState] = useState<InvitationMenuState>();
  const [formState, setFormState] = useState({ isOpen: false, email: '' });
  const openForm = (email: string): void => setFormState({ isOpen: true, email });
  const closeForm = (): void => setFormState({ ...formState, isOpen: false });

  return (
    <Screen>
      <ScreenHeader title={t('people.staff.title')} />
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryState
          query={query}
          skeleton={<SkeletonRows rowCount={4} />}
          errorTitle={t('people.staff.errorTitle')}
        >
          {(directory) => (
            <StaffLists
              directory={directory}
              isManager={isManager}
              onSelectInvitation={(invitation) => setMenuState({ invitation, mode: 'actions' })}
            />
          )}
        </QueryState>
      </ScreenScrollView>
      {isManager && (
        <BottomBar>
          <Button
            icon={UserRoundPlus}
            label={t('people.staff.invite')}
            onPress={() => openForm('')}
          />
        </BottomBar>
      )}
      {menuState && (
        <InvitationMenu
          state={menuState}
          onChange={setMenuState}
          onResend={({ email }) => openForm(email)}
        />
      )}
      <Sheet isOpen={formState.isOpen} onClose={closeForm} title={t('people.staff.invite')}>
        <InviteStaffForm initialEmail={formState.email} onSent={closeForm} />
      </Sheet>
    </Screen>
  );
}
