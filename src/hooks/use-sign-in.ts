import { startSession } from '@/offline/start-session';
import { useSession } from '@/providers/session-context';
import { signInWithHostedPage } from '@/services/auth.service';
import { useAsyncAction, type AsyncAction } from './use-async-action';

/** Opens the hosted sign-in page. `loginHint` fills in its email field. */
export function useSignIn(): AsyncAction<[loginHint?: string]> {
  const session = useSession();
  return useAsyncAction(async (loginHint?: string) => {
    const result = await signInWithHostedPage(session, loginHint);
    if (result) await startSession(session, result);
  });
}
