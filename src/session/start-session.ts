import { createFailureLogger } from '@/lib/logger';
import { getUserScopes } from '@/offline/user-scopes';
import type { AuthResult, User } from '@/services/generated/api';
import { intendedCoursePreference } from '@/stores/intended-course';
import { createScopedStorage } from '@/stores/scoped-storage';
import type { Session } from './session';

async function moveIntendedCourse({ device, userPreferences }: Session, user: User): Promise<void> {
  const record = userPreferences.getRecord(intendedCoursePreference.id);
  if (!record) return;
  const storage = createScopedStorage(device.keyValueStorage, getUserScopes(user.id).preferences);
  await storage.writeValue(record.id, record);
  await userPreferences.removeRecords([record.id]);
}

/** Signs the visitor in, and deletes their drafts so that the next visitor does not see them. */
export async function startSession(session: Session, result: AuthResult): Promise<void> {
  const { auth, device, drafts } = session;
  await drafts.removeRecords(drafts.listRecords().map((draft) => draft.id));
  await moveIntendedCourse(session, result.user).catch(
    createFailureLogger('move the intended course'),
  );
  // The reminders of an expired sign-in stay only for the same user.
  if (auth.store.getState().account?.id !== result.user.id) {
    await device.notifications
      .clearNotifications()
      .catch(createFailureLogger('clear notifications'));
  }
  await auth.saveSignIn(result);
}
