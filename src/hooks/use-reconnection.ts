import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/session/session-context';

/** Calls `onReconnect` each time that the phone comes back online. */
export function useReconnection(onReconnect: () => void): void {
  const { connectivity } = useSession().device;
  const handleReconnect = useEffectEvent(onReconnect);
  useEffect(
    () =>
      connectivity.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) handleReconnect();
      }),
    [connectivity],
  );
}
