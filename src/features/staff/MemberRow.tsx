import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/PersonRow';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Badge } from '@/components/ui/Badge';
import { Sheet } from '@/components/ui/Sheet';
import type { StaffMember } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { listMemberChanges, MEMBER_CHANGES, type MemberChange } from './member-changes';
import { MemberChangeForm } from './MemberChangeForm';

interface MemberRowProps {
  member: StaffMember;
  /** Whether the signed-in user has `canManageStaff`. */
  isManager: boolean;
}

export function MemberRow({ member, isManager }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isSelf = useSession().account?.id === member.id;
  const isEditable = isManager && !isSelf;
  const [openSheet, setOpenSheet] = useState<'actions' | 'confirmation' | null>(null);
  const [selectedChange, setSelectedChange] = useState<MemberChange>('grant');
  const closeSheet = (): void => setOpenSheet(null);
  const name = member.fullName;

  return (
    <>
      <PersonRow
        person={member}
        title={isSelf ? t('people.staff.you', { name }) : name}
        hasChevron={isEditable}
        onPress={isEditable ? () => setOpenSheet('actions') : undefined}
      >
        {member.canManageStaff && (
          <Badge
            tone="primary"
            icon={ShieldCheck}
            label={t('people.staff.manager')}
            className="mt-1 self-start"
          />
        )}
      </PersonRow>
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={name}
        actions={listMemberChanges(member).map((change) => ({
          ...MEMBER_CHANGES[change],
          label: t(`people.staff.changes.${change}.label`),
          onPress(): void {
            setSelectedChange(change);
            setOpenSheet('confirmation');
          },
        }))}
      />
      <Sheet
        isOpen={openSheet === 'confirmation'}
        onClose={closeSheet}
        title={t(`people.staff.changes.${selectedChange}.title`, { name })}
      >
        <MemberChangeForm member={member} change={selectedChange} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
