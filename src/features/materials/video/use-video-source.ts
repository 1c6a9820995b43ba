import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { VideoSource } from '@/device/video-host';
import { useIsOnline } from '@/hooks/use-is-online';
import { useReconnection } from '@/hooks/use-reconnection';
import { getErrorCode, type AppErrorCode } from '@/lib/app-error';
import { useMaterialFile } from '@/queries/downloads/downloads';
import { useFileUri } from '@/queries/files/files';
import { readData } from '@/services/api-client';
import type { Material } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

/** The server starts a token's lifetime slightly before the phone receives it. */
const EXPIRY_MARGIN_MS = 60_000;

/** `unplayable` means that the file is reachable, but the player failed. */
export type VideoFailure = AppErrorCode | 'unplayable';

interface VideoSourceState {
  source: VideoSource | undefined;
  failure: VideoFailure | null;
  /** Replaces the source if its token was the cause, and otherwise sets `failure`. */
  reportError(): Promise<void>;
  retryLoad(): void;
}

/** The downloaded or uploading copy of a video, or its stream with a token that outlasts the access token. */
export function useVideoSource(courseId: string, material: Material): VideoSourceState {
  const { api, apiUrl, uploadQueue } = useSession();
  const isOnline = useIsOnline();
  const key = material.fileKey ?? '';
  const uploadPath = useStore(uploadQueue.store, (uploads) => uploads[key]?.path);
  const download = useMaterialFile(courseId, material);
  const path = uploadPath ?? download.path;
  const localUri = useFileUri(path);
  const localSource = useMemo(() => (localUri ? { uri: localUri } : undefined), [localUri]);
  const [lastError, setLastError] = useState<{ source?: VideoSource; failure: VideoFailure }>();

  // A new token reloads the video, so only a failure replaces it.
  const stream = useQuery({
    queryKey: ['video-stream', key],
    async queryFn() {
      const { streamToken, expiresIn } = await readData(
        api.POST('/files/{key}/stream-token', { params: { path: { key } } }),
      );
      const headers = { Authorization: `Bearer ${streamToken}` };
      return {
        source: { uri: `${apiUrl}/files/${key}/stream`, headers },
        expiresAt: Date.now() + expiresIn * 1000 - EXPIRY_MARGIN_MS,
      };
    },
    enabled: isOnline && !path,
    staleTime: 'static',
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
  const source = path ? localSource : stream.data?.source;
  useReconnection(() => setLastError(undefined));

  /** A player reports no status code. This request finds the cause. */
  async function diagnoseStream(): Promise<VideoFailure> {
    try {
      await api.fetchBytes(`/files/${key}`, { headers: { Range: 'bytes=0-0' } });
      if (stream.data && stream.data.expiresAt <= Date.now()) await stream.refetch();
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
