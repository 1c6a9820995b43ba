import type { ReactElement } from 'react';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';

export function ScheduleSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-[72px] rounded-card" />
      <Skeleton className="h-4 w-24" />
      <SkeletonRows rowCount={4} />
    </>
  );
}
