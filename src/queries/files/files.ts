import { useShallow } from 'zustand/react/shallow';
import {
  partialMatchKey,
  skipToken,
  useQuery,
  type Query,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsWifi } from '@/hooks/use-is-wifi';
import { useStableValue } from '@/hooks/use-stable-value';
import { createFailureLogger } from '@/lib/logger';
import {
  deleteSavedVariants,
  getSavedPath,
  saveFile,
  type FileReference,
} from '@/offline/files/saved-files';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { isSavedQuery, waitForQueries } from '../core/background-fetching';
import { LESSON_PREFETCH_KEY } from '../courses/use-lesson-prefetch';

interface LocalFile {
  path: string;
  uri: string;
}

/** The result never changes, so only a failed query runs again on reconnection. */
export const IMMUTABLE_OPTIONS = {
  staleTime: Infinity,
  refetchOnReconnect: true,
  meta: { isMemoryOnly: true },
};

async function isFileSaved(session: Session, reference: FileReference): Promise<boolean> {
  return (await session.device.fileSystem.getFileSize(getSavedPath(session, reference))) !== null;
}

/** Like `saveFile`, but the request for a thumbnail waits for `thumbnailSemaphore`. */
async function loadFile(session: Session, reference: FileReference): Promise<string> {
  if (await isFileSaved(session, reference)) return getSavedPath(session, reference);
  if (reference.variant !== 'thumbnail') return saveFile(session, reference);
  return session.thumbnailSemaphore.runExclusive(() => saveFile(session, reference));
}

export function getSavedFileOptions(
  session: Session,
  reference: FileReference,
): UseQueryOptions<LocalFile> {
  return {
    ...IMMUTABLE_OPTIONS,
    queryKey: ['saved-file', reference.fileKey, reference.pageNumber ?? reference.variant],
    async queryFn() {
      const path = await loadFile(session, reference);
      return { path, uri: await session.device.fileSystem.getUri(path) };
    },
  };
}

/** Like `getSavedFileOptions`, but the query fails instead of fetching a file that is not saved. */
export function getLocalFileOptions(
  session: Session,
  reference: FileReference,
): UseQueryOptions<LocalFile> {
  const { fileSystem } = session.device;
  const path = getSavedPath(session, reference);
  return {
    ...getSavedFileOptions(session, reference),
    async queryFn() {
      if (!(await isFileSaved(session, reference))) throw new Error(`${path} is not saved`);
      return { path, uri: await fileSystem.getUri(path) };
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

export function useImageUri(reference: FileReference, isProgressive = false): string | undefined {
  const upload = useStore(useSession().uploadQueue.store, (uploads) => uploads[reference.fileKey]);
  const uploadUri = useFileUri(upload?.mime.startsWith('image/') ? upload.path : undefined);
  const isOnServer = !upload || upload.status === 'uploaded';
  const savedFile = useSavedFile(reference, isOnServer);
  const thumbnail = useSavedFile(
    { ...reference, variant: 'thumbnail' },
    isOnServer && isProgressive,
  );
  return savedFile.data?.uri ?? uploadUri ?? thumbnail.data?.uri;
}

/** Removes every saved variant of `fileKey` from the phone. */
export async function removeSavedFile(session: Session, fileKey: string): Promise<void> {
  session.cache.queryClient.removeQueries({ queryKey: ['saved-file', fileKey] });
  await deleteSavedVariants(session, fileKey);
}

function hasPriorityOverFiles(query: Query): boolean {
  return isSavedQuery(query) || partialMatchKey(query.queryKey, LESSON_PREFETCH_KEY);
}

/** Saves `references` for offline use: on Wi-Fi only, one at a time, after screens and lessons. */
export function useFilePrefetch(
  references: FileReference[],
  processFile?: (session: Session, fileKey: string) => Promise<void>,
): void {
  const session = useSession();
  const isWifi = useIsWifi();
  const stableReferences = useStableValue(references);
  // The server does not have a file that is still in the upload queue.
  const serverReferences = useStore(
    session.uploadQueue.store,
    useShallow((uploads) => stableReferences.filter(({ fileKey }) => !uploads[fileKey])),
  );

  useEffect(() => {
    let isCancelled = !isWifi;
    async function prefetchFiles(): Promise<void> {
      for (const reference of serverReferences) {
        await waitForQueries(session.cache.queryClient, hasPriorityOverFiles);
        if (isCancelled) return;
        await session.cache.queryClient.prefetchQuery(getSavedFileOptions(session, reference));
        await processFile?.(session, reference.fileKey).catch(
          createFailureLogger('process a prefetched file'),
        );
      }
    }
    void prefetchFiles();
    return () => {
      isCancelled = true;
    };
  }, [session, isWifi, serverReferences, processFile]);
}
