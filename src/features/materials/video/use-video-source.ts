import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { VideoSource } from '@/device/video-host';
import { useIsOnline } from '@/hooks/use-is-online';
import { useReconnection } from '@/hooks/use-reconnection';
import { getErrorCode, type AppErrorCode } from '@/lib/app-error';
import { useMaterialFile } from '@/queries/downloads/downloads';
import { useFileUri } from '@/queries/files/files';
import type { Material } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

/** Shorter than the margin by which an access token is refreshed before it expires. */
const TOKEN_CHECK_INTERVAL_MS = 10_000;

/** `unplayable` means that the file is reachable, but the player failed. */
type VideoFailure = AppErrorCode | 'unplayable';

interface VideoSourceState {
  source: VideoSource | undefined;
  failure: VideoFailure | null;
  /** Replaces the source if its token was the cause, and otherwise sets `failure`. */
  reportError(): Promise<void>;
  retryLoad(): void;
}

/** The downloaded copy of a video, or its stream with the current access token. */
export function useVideoSource(courseId: string, material: Material): VideoSourceState {
  const { api, apiUrl } = useSession();
  const isOnline = useIsOnline();
  const { path } = useMaterialFile(courseId, material);
  const localUri = useFileUri(path);
  const localSource = useMemo(() => (localUri ? { uri: localUri } : undefined), [localUri]);
  const [lastError, setLastError] = useState<{ source?: VideoSource; failure: VideoFailure }>();
  const streamPath = `/files/${material.fileKey}`;

  // This sends no request until the token needs a refresh, and `data` changes only with the token.
  const stream = useQuery({
    queryKey: ['video-stream', streamPath],
    queryFn: () => api.runAuthorized(async (headers) => ({ uri: apiUrl + streamPath, headers })),
    enabled: isOnline && !path,
    refetchInterval: TOKEN_CHECK_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
  const source = path ? localSource : stream.data;
  useReconnection(() => setLastError(undefined));

  /** A player reports no status code. This request finds the cause, and refreshes a rejected token. */
  async function diagnoseStream(): Promise<VideoFailure> {
    try {
      await api.fetchBytes(streamPath, { headers: { Range: 'bytes=0-0' } });
      await stream.refetch();
      return 'unplayable';
    } catch (error) {
      return getErrorCode(error);
    }
  }

  function getFailure(): VideoFailure | null {
    if (source) return lastError?.source === source ? lastError.failure : null;
    if (path) return null;
    if (!isOnline) return 'offline';
    return stream.error && getErrorCode(stream.error);
  }

  return {
    source,
    failure: getFailure(),
    async reportError() {
      setLastError({ source, failure: path ? 'unplayable' : await diagnoseStream() });
    },
    retryLoad() {
      setLastError(undefined);
      if (!path) void stream.refetch();
    },
  };
}
