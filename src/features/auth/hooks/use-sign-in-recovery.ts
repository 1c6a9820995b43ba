import { useEffect } from 'react';
import { useErrorToast } from '@/hooks/use-error-toast';
import { recoverSignIn } from '@/services/auth.service';
import { useSession } from '@/session/session-context';
import { startSession } from '@/session/start-session';

/** Signs the visitor in when Android ended the app while the hosted sign-in page was open. */
export function useSignInRecovery(): void {
  const session = useSession();
  const showError = useErrorToast();

  useEffect(() => {
    if (session.account) return;
    recoverSignIn(session)
      .then((result) => result && startSession(session, result))
      .catch(showError);
  }, [session, showError]);
}
