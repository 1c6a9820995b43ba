import { z } from 'zod';
import { expectedValuesShape } from '../../http/conflict.schemas.ts';
import { invitationSchema } from '../invitations/invitations.schemas.ts';
import { emailSchema, passwordSchema, userSchema } from '../users/users.schemas.ts';

export const staffMemberSchema = userSchema
  .pick({ id: true, email: true, fullName: true, photoKey: true })
  .extend({ canManageStaff: z.boolean(), isActive: z.boolean() })
  .meta({ id: 'StaffMember' });

export const staffDirectorySchema = z
  .object({ members: z.array(staffMemberSchema), invitations: z.array(invitationSchema) })
  .meta({ id: 'StaffDirectory' });

export const inviteStaffSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'InviteStaffRequest', description: '`password` is that of the signed-in user' });

export const updateStaffMemberSchema = staffMemberSchema
  .pick({ canManageStaff: true, isActive: true })
  .partial()
  .extend({ password: passwordSchema, ...expectedValuesShape })
  .meta({
    id: 'UpdateStaffMemberRequest',
    description: '`password` is that of the signed-in user',
  });

export type StaffMember = z.infer<typeof staffMemberSchema>;
export type StaffDirectory = z.infer<typeof staffDirectorySchema>;
export type InviteStaffRequest = z.infer<typeof inviteStaffSchema>;
export type UpdateStaffMemberRequest = z.infer<typeof updateStaffMemberSchema>;
