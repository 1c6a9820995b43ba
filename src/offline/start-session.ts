import type { AuthResult } from '@/services/generated/api';
import type { Session } from './session';

/** Signs the visitor in, and deletes their drafts so that the next visitor does not see them. */
export async function startSession({ auth, drafts }: Session, result: AuthResult): Promise<void> {
  await drafts.removeRecords(drafts.listRecords().map((draft) => draft.id));
  await auth.saveSignIn(result);
}
