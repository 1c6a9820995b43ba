import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/use-is-online';
import { saveFile, type FileReference } from '@/offline/saved-files';
import type { Session } from '@/offline/session';
import { useSession } from '@/providers/session-context';

export interface LocalFile {
  path: string;
  uri: string;
}

/** The result never changes, so only a failed query runs again on reconnection. */
const IMMUTABLE_OPTIONS = {
  staleTime: Infinity,
  refetchOnReconnect: true,
  meta: { isMemoryOnly: true },
};

export function getSavedFileOptions(
  session: Session,
  reference: FileReference,
): UseQueryOptions<LocalFile> {
  return {
    ...IMMUTABLE_OPTIONS,
    queryKey: ['saved-file', reference.fileKey, reference.variant],
    async queryFn() {
      const path = await saveFile(session, reference);
      return { path, uri: await session.device.fileSystem.getUri(path) };
    },
  };
}

export function useSavedFile(
  reference: FileReference,
  isEnabled = true,
): UseQueryResult<LocalFile> {
  return useQuery({ ...getSavedFileOptions(useSession(), reference), enabled: isEnabled });
}

/** The URI of the file at `path` in the app's storage. */
export function useFileUri(path: string | undefined): string | undefined {
  const { fileSystem } = useSession().device;
  return useQuery({
    ...IMMUTABLE_OPTIONS,
    queryKey: ['file-uri', path],
    queryFn: path ? () => fileSystem.getUri(path) : skipToken,
  }).data;
}

export function useImageUri(reference: FileReference): string | undefined {
  const upload = useStore(useSession().uploadQueue.store, (uploads) => uploads[reference.fileKey]);
  const uploadUri = useFileUri(upload?.mime.startsWith('image/') ? upload.path : undefined);
  const savedFile = useSavedFile(reference, !upload || upload.status === 'uploaded');
  return savedFile.data?.uri ?? uploadUri;
}

/** Saves `references` for offline use, one at a time so that screens' requests are not held up. */
export function useFilePrefetch(references: FileReference[]): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const serializedReferences = JSON.stringify(references);

  useEffect(() => {
    let isCancelled = !isOnline;
    async function prefetchFiles(): Promise<void> {
      for (const reference of JSON.parse(serializedReferences) as FileReference[]) {
        if (isCancelled) return;
        await session.cache.queryClient.prefetchQuery(getSavedFileOptions(session, reference));
      }
    }
    void prefetchFiles();
    return () => {
      isCancelled = true;
    };
  }, [session, isOnline, serializedReferences]);
}
