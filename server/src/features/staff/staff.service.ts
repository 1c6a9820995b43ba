import { and, desc, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import { courseTutors } from '../../db/schema/course-tutors.ts';
import { invitations } from '../../db/schema/invitations.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { revokeCredentials } from '../auth/revoke-credentials.ts';
import { invitationColumns, isInvitationOpen } from '../invitations/invitations.columns.ts';
import type { Invitation } from '../invitations/invitations.schemas.ts';
import { issueInvitations } from '../invitations/issue-invitations.ts';
import { revokeInvitation } from '../invitations/revoke-invitation.ts';
import { foldEmail } from '../users/users.rules.ts';
import { assertEmailAvailable } from '../users/users.service.ts';
import {
  assertCanManageStaff,
  isStaffInvitation,
  prepareManagerRemoval,
  runAsManager,
} from './staff-managers.ts';
import type {
  InviteStaffRequest,
  StaffDirectory,
  StaffMember,
  UpdateStaffMemberRequest,
} from './staff.schemas.ts';

const memberColumns = {
  id: users.id,
  email: users.email,
  fullName: users.fullName,
  photoKey: users.photoKey,
  canManageStaff: users.canManageStaff,
  isActive: users.isActive,
};

const isStaff = eq(users.role, 'staff');

export async function getStaffDirectory({ database }: Dependencies): Promise<StaffDirectory> {
  return {
    members: await database
      .select(memberColumns)
      .from(users)
      .where(isStaff)
      .orderBy(desc(users.isActive), users.searchText, users.id),
    invitations: await database
      .select(invitationColumns)
      .from(invitations)
      .where(and(isStaffInvitation, isInvitationOpen))
      .orderBy(invitations.email),
  };
}

export function inviteStaff(
  { database, clock }: Dependencies,
  userId: string,
  { password, ...request }: InviteStaffRequest,
): Promise<Invitation> {
  const email = foldEmail(request.email);
  return runAsManager(database, { userId, password }, async (transaction) => {
    await assertEmailAvailable(transaction, email);
    await transaction
      .delete(invitations)
      .where(and(eq(invitations.email, email), isStaffInvitation, isInvitationOpen));
    const source = { courseId: null, invitedBy: userId, invitedAt: clock.now() };
    return getOnlyRow(await issueInvitations(transaction, [{ email, fullName: null }], source));
  });
}

export async function revokeStaffInvitation(
  { database }: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  await assertCanManageStaff(database, userId);
  await revokeInvitation(database, id, isStaffInvitation);
}

/** Deactivation also clears `canManageStaff`, and removes the member from every course's tutors. */
export function updateStaffMember(
  { database }: Dependencies,
  userId: string,
  id: string,
  { password, ...request }: UpdateStaffMemberRequest,
): Promise<StaffMember> {
  const isMember = and(eq(users.id, id), isStaff);
  return runAsManager(database, { userId, password }, async (transaction) => {
    const [row] = await transaction.select(memberColumns).from(users).where(isMember);
    const member = requireRecord(row, 'staff member', id);
    const { isActive = member.isActive, canManageStaff = member.canManageStaff && isActive } =
      checkExpectedValues(member, request);
    if (canManageStaff && !isActive) {
      throw new ApiError('staff_member_inactive', 'canManageStaff requires isActive');
    }

    if (!canManageStaff) await prepareManagerRemoval(transaction, id);
    await transaction.update(users).set({ isActive, canManageStaff }).where(isMember);
    if (!isActive) {
      await revokeCredentials(transaction, id);
      await transaction.delete(courseTutors).where(eq(courseTutors.userId, id));
    }
    return { ...member, isActive, canManageStaff };
  });
}
