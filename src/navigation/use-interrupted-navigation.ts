import type { InitialState, NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { recoverPickedFiles } from '@/components/picker/picker-recovery';
import { usePreference } from '@/hooks/use-preference';
import { createFailureLogger } from '@/lib/logger';
import { useSession } from '@/session/session-context';
import { selectExpiredAccount } from '@/stores/auth.store';
import type { Preference } from '@/stores/preferences.store';
import { INVITATION_LINK_PATH } from '@server/features/invitations/invitations.rules';
import { RESET_LINK_PATH } from '@server/features/recovery/recovery.rules';

const interruptedStatePreference: Preference<InitialState | null> = {
  id: 'interrupted-navigation',
  scope: 'user',
  defaultValue: null,
};

const SIGN_IN_STATE: InitialState = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

/** The paths of mailed links, by screen. They need no sign-in, and their tokens are never stored. */
const TOKEN_LINK_PATHS = { Invitation: INVITATION_LINK_PATH, ResetPassword: RESET_LINK_PATH };

/** An initial state replaces the launch link, but a user with a mailed link may be unable to sign in. */
function getExpiredSignInState(): InitialState | null {
  const hasTokenLink = Object.values(TOKEN_LINK_PATHS).some((path) =>
    getLinkingURL()?.includes(`/${path}?`),
  );
  return hasTokenLink ? null : SIGN_IN_STATE;
}

/**
 * An expired sign-in leads to the Sign in screen, and from there back to the screen that the same
 * user left. Returns the navigator's initial state for either step. Also reopens the screen whose
 * picker was open when Android ended the app.
 */
export function useInterruptedNavigation(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): InitialState | undefined {
  const session = useSession();
  const { account, auth } = session;
  const [interruptedState, saveInterruptedState] = usePreference(interruptedStatePreference);
  const [initialState] = useState(() =>
    selectExpiredAccount(auth.store.getState()) ? getExpiredSignInState() : interruptedState,
  );

  useEffect(() => {
    if (account && initialState) void saveInterruptedState(null);
    return auth.store.subscribe((state) => {
      const isInterrupted = account && selectExpiredAccount(state) && navigationRef.isReady();
      const routeName = isInterrupted && navigationRef.getCurrentRoute()?.name;
      // The visitor's navigator reopens the link.
      if (routeName && routeName in TOKEN_LINK_PATHS) return;
      // Signing in or out mounts a new navigator, which would open the last deep link again.
      clearInitialURL();
      if (isInterrupted) void saveInterruptedState(navigationRef.getRootState() ?? null);
    });
  }, [account, auth, initialState, navigationRef, saveInterruptedState]);

  useEffect(() => {
    recoverPickedFiles(session)
      .then((state) => state && navigationRef.resetRoot(state))
      .catch(createFailureLogger('recover the picked files'));
  }, [session, navigationRef]);

  return initialState ?? undefined;
}
