export const RESET_LINK_LIFETIME_MINUTES = 30;

/** The app's deep link is `croquis://<RESET_LINK_PATH>?token=…`. */
export const RESET_LINK_PATH = 'reset-password';

export const RESET_REQUESTED_MESSAGE = 'If an account exists, a reset link was sent.';
