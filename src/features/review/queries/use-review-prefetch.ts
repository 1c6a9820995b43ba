import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isPdfItem } from '@/components/projects/displayed-work';
import { getSavedFileOptions } from '@/queries/files/files';
import { getVersionsOptions } from '@/queries/submissions/submissions';
import type { SubmissionItem } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import type { ReviewTarget } from './review-target';

/** Saves what one more tap can show: the next item, and the first item of `nextTarget`. */
export function useReviewPrefetch(
  visibleItem: SubmissionItem,
  nextItem: SubmissionItem | undefined,
  nextTarget: ReviewTarget,
): void {
  const session = useSession();
  const nextVersions = useQuery(getVersionsOptions(session, nextTarget)).data;
  const nextCover = nextVersions?.find(({ id }) => id === nextTarget.id)?.items[0];

  useEffect(() => {
    let isCancelled = false;
    // One at a time and `visibleItem` first, so that it does not share a slow connection.
    async function prefetchImages(): Promise<void> {
      for (const item of [visibleItem, nextItem, nextCover]) {
        if (isCancelled || !item || isPdfItem(item)) continue;
        await session.cache.queryClient.prefetchQuery(
          getSavedFileOptions(session, { fileKey: item.fileKey, variant: 'original' }),
        );
      }
    }
    void prefetchImages();
    return () => {
      isCancelled = true;
    };
  }, [session, visibleItem, nextItem, nextCover]);
}
