import { useQuery } from '@tanstack/react-query';
import { getRecoveryDelayMs } from '@/queries/core/background-fetching';
import { revokeSignedOutSessions } from '@/session/revoke-sessions';
import { useSession } from '@/session/session-context';

/** Revokes signed-out sessions at start, on reconnection and on return to the foreground. */
export function useSessionRevocation(): void {
  const session = useSession();
  useQuery({
    queryKey: ['session-revocation'],
    queryFn: () => revokeSignedOutSessions(session).then(() => null),
    refetchInterval: getRecoveryDelayMs,
    notifyOnChangeProps: [],
    meta: { isMemoryOnly: true },
  });
}
