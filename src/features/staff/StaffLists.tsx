import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationRow } from '@/components/invitations/InvitationRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Invitation, StaffDirectory, StaffMember } from '@/services/generated/api';
import { MemberRow } from './MemberRow';

interface StaffListsProps {
  directory: StaffDirectory;
  isManager: boolean;
  onSelectInvitation(invitation: Invitation): void;
}

export function StaffLists({
  directory: { members, invitations },
  isManager,
  onSelectInvitation,
}: StaffListsProps): ReactElement {
  const { t } = useTranslation();
  const inactiveMembers = members.filter(({ isActive }) => !isActive);
  const renderMember = (member: StaffMember): ReactElement => (
    <MemberRow key={member.id} member={member} isManager={isManager} />
  );

  return (
    <>
      <ListGroup>{members.filter(({ isActive }) => isActive).map(renderMember)}</ListGroup>
      {!isManager && <Notice tone="neutral" icon={Info} message={t('people.staff.readOnly')} />}
      {invitations.length > 0 && (
        <>
          <SectionHeader title={t('people.staff.invited')} />
          <ListGroup>
            {invitations.map((invitation) => (
              <InvitationRow
                key={invitation.id}
                invitation={invitation}
                onPress={isManager ? () => onSelectInvitation(invitation) : undefined}
              />
            ))}
          </ListGroup>
        </>
      )}
      {inactiveMembers.length > 0 && (
        <>
          <SectionHeader title={t('people.staff.deactivated')} />
          <ListGroup>{inactiveMembers.map(renderMember)}</ListGroup>
        </>
      )}
    </>
  );
}
