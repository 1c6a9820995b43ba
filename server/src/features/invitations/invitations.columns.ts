import { eq, getTableColumns } from 'drizzle-orm';
import { invitations } from '../../db/schema/invitations.ts';

const { status, tokenHash, invitedBy, ...publicColumns } = getTableColumns(invitations);

/** The columns of `invitationSchema`, for `select` and `returning`. */
export const invitationColumns = publicColumns;

/** Includes expired invitations. */
export const isInvitationOpen = eq(status, 'open');
