import { useStore } from 'zustand';
import { useUnsentEdits } from '@/queries/core/use-mutation-queue';
import { useSession } from '@/session/session-context';

/** An edit that waits for its file is counted once, as that upload. */
export function useUnsentCounts(): { editCount: number; uploadCount: number } {
  const uploads = useStore(useSession().uploadQueue.store);
  const unsentFileKeys = Object.values(uploads)
    .filter((upload) => upload.status !== 'uploaded')
    .map((upload) => upload.id);
  const edits = useUnsentEdits().filter(
    (edit) => !edit.fileKeys.some((fileKey) => unsentFileKeys.includes(fileKey)),
  );
  return { editCount: edits.length, uploadCount: unsentFileKeys.length };
}
