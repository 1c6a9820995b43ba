import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { StaffMember } from '@/services/generated/api';

export type MemberChange = 'grant' | 'revoke' | 'deactivate' | 'reactivate';

interface ChangeDefinition {
  icon: LucideIcon;
  fields: Partial<Pick<StaffMember, 'canManageStaff' | 'isActive'>>;
  isDestructive?: boolean;
}

export const MEMBER_CHANGES: Record<MemberChange, ChangeDefinition> = {
  grant: { icon: ShieldCheck, fields: { canManageStaff: true } },
  revoke: { icon: ShieldOff, fields: { canManageStaff: false } },
  deactivate: { icon: UserRoundX, fields: { isActive: false }, isDestructive: true },
  reactivate: { icon: UserRoundCheck, fields: { isActive: true } },
};

export function listMemberChanges({ isActive, canManageStaff }: StaffMember): MemberChange[] {
  return isActive ? [canManageStaff ? 'revoke' : 'grant', 'deactivate'] : ['reactivate'];
}
