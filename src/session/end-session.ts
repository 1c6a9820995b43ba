import { createFailureLogger } from '@/lib/logger';
import { deleteScope } from '@/offline/user-scopes';
import { createApiClient } from '@/services/api-client';
import type { Session } from './session';

/** Revokes the tokens without delaying sign-out. Offline, they are only erased from the phone. */
async function revokeTokens(session: Session, refreshToken: string): Promise<void> {
  const { data: tokens } = await createApiClient(session).POST('/auth/refresh', {
    body: { refreshToken },
  });
  if (tokens) await createApiClient(session, async () => tokens.accessToken).POST('/auth/logout');
}

/** Signs the user out and deletes their data and reminders from the phone. */
export async function endSession(
  session: Session,
  { keepsDownloads }: { keepsDownloads: boolean },
): Promise<void> {
  const { auth, device, scopes } = session;
  await session.close();
  for (const scope of Object.values(scopes)) {
    if (keepsDownloads && scope === scopes.downloads) continue;
    // One file that cannot be deleted must not keep the other data, or the tokens, on the phone.
    await deleteScope(device, scope).catch(createFailureLogger('delete a storage scope'));
  }
  await device.notifications.clearNotifications().catch(createFailureLogger('clear notifications'));
  const { tokens } = auth.store.getState();
  await auth.clearSignIn();
  if (tokens) revokeTokens(session, tokens.refreshToken).catch(() => undefined);
}
