import type { ReactElement } from 'react';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';

export function ContentSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-8 w-3/4" />
      <Skeleton className="h-5 w-1/2" />
      <Skeleton className="h-11 rounded-thumbnail" />
      <SkeletonRows rowCount={4} />
    </>
  );
}
