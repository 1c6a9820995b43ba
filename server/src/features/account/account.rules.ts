export const DELETION_CONFIRMATION = 'DELETE';

/** A keyboard's word suggestion adds a trailing space. */
export function isDeletionConfirmed(text: string): boolean {
  return text.trim() === DELETION_CONFIRMATION;
}
