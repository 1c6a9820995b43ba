import { signInWithHostedPage } from '@/services/auth.service';
import { useSession } from '@/session/session-context';
import { startSession } from '@/session/start-session';
import { useAsyncAction, type AsyncAction } from './use-async-action';

/** Opens the hosted sign-in page. `loginHint` fills in its email field. */
export function useSignIn(): AsyncAction<[loginHint?: string]> {
  const session = useSession();
  return useAsyncAction(async (loginHint?: string) => {
    const result = await signInWithHostedPage(session, loginHint);
    if (result) await startSession(session, result);
  });
}
