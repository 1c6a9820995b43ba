import type { ReactElement } from 'react';
import { Skeleton } from '../ui/Skeleton';

export function PagesSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="aspect-[10/7] rounded-lg" />
      <Skeleton className="aspect-[10/7] rounded-lg" />
    </>
  );
}
