import { useState } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import { useReconnection } from '@/hooks/use-reconnection';

interface OnlineLoad {
  /** While it is null, the content's host is mounted. Mounting it again is the retry. */
  failure: 'offline' | 'error' | null;
  reportError(): void;
  retryLoad(): void;
}

/**
 * Tracks content that needs a connection. What has loaded stays when the connection drops, and what
 * failed loads again when it returns.
 */
export function useOnlineLoad(): OnlineLoad {
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(!isOnline);
  useReconnection(() => setHasFailed(false));

  const failureKind = isOnline ? 'error' : 'offline';
  return {
    failure: hasFailed ? failureKind : null,
    reportError: () => setHasFailed(true),
    retryLoad: () => setHasFailed(false),
  };
}
