import { describeErrorCode } from '@/lib/error-messages';
import { endSession } from './end-session';
import type { Session } from './session';

/** Erases everything that the phone holds for an account that the server has deleted. */
export async function endDeletedSession(session: Session): Promise<void> {
  await endSession(session, { keepsDownloads: false });
  const message = describeErrorCode('account_deleted');
  session.toastStore.getState().showToast({ message, placement: 'top' });
}
