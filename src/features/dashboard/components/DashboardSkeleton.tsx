import type { ReactElement } from 'react';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-48 rounded-card" />
      <Skeleton className="mt-1 h-6 w-32" />
      <SkeletonRows rowCount={3} />
    </>
  );
}
