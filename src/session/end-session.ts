import { createFailureLogger } from '@/lib/logger';
import { deleteScope } from '@/offline/user-scopes';
import { revokeSignedOutSessions } from './revoke-sessions';
import type { Session } from './session';

/** Deletes `scopes`, the reminders and the stored sign-in. No open session may use `scopes`. */
export async function removeAccountData(
  { auth, device }: Session,
  scopes: string[],
): Promise<void> {
  for (const scope of scopes) {
    // One file that cannot be deleted must not keep the other data, or the tokens, on the phone.
    await deleteScope(device, scope).catch(createFailureLogger('delete a storage scope'));
  }
  await device.notifications.clearNotifications().catch(createFailureLogger('clear notifications'));
  await auth.clearSignIn();
}

/** Signs the user out and deletes their data and reminders from the phone. */
export async function endSession(
  session: Session,
  { keepsDownloads }: { keepsDownloads: boolean },
): Promise<void> {
  const keptScope = keepsDownloads ? session.scopes.downloads : null;
  const scopes = Object.values(session.scopes).filter((scope) => scope !== keptScope);
  await session.close();
  await removeAccountData(session, scopes);
  // Sign-out does not wait for the server. `useSessionRevocation` repeats a failed attempt.
  revokeSignedOutSessions(session).catch(() => undefined);
}
