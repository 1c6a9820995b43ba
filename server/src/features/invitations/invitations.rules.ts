export const INVITATION_LIFETIME_DAYS = 14;
export const MAX_INVITATION_BATCH_SIZE = 500;

export const INVITATION_PAGE_PATH = '/pages/invitation';
/** The app's deep link is `croquis://<INVITATION_LINK_PATH>?token=…`. */
export const INVITATION_LINK_PATH = 'invitation';

/** Why an address of a class list gets no invitation. */
export const SKIP_REASONS = ['already_invited', 'already_enrolled', 'staff_account'] as const;

/** The errors of a token that nobody can use. */
export const LINK_ERROR_CODES = [
  'invitation_invalid',
  'invitation_expired',
  'invitation_accepted',
  'invitation_revoked',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];
