import { useEffect } from 'react';
import { createFailureLogger } from '@/lib/logger';
import { useProfile } from '@/queries/profile/profile';
import { useSession } from '@/session/session-context';

/** Copies the profile's name to the stored account, which Sign in shows after an expiry. */
export function useAccountNameSync(): void {
  const { auth } = useSession();
  const { id, fullName } = useProfile().data ?? {};

  useEffect(() => {
    if (!id || !fullName || fullName === auth.store.getState().account?.fullName) return;
    auth.renameAccount(id, fullName).catch(createFailureLogger('save the account name'));
  }, [auth, id, fullName]);
}
