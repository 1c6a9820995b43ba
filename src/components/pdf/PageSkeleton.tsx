import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';

/** Covers the viewer page while it opens its document. */
export function PageSkeleton(): ReactElement {
  return (
    <View className="absolute inset-0 overflow-hidden bg-muted p-3">
      <View className="bg-card px-7 pb-20 pt-9">
        <SkeletonGroup>
          <Skeleton className="h-3 w-1/4" />
          <Skeleton className="h-6 w-3/5" />
          <Skeleton className="h-48 rounded-none" />
          <Skeleton className="h-3" />
          <Skeleton className="h-3" />
          <Skeleton className="h-3" />
          <Skeleton className="h-3 w-2/5" />
        </SkeletonGroup>
      </View>
    </View>
  );
}
