import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';

export function ProjectsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-11" />
      <View className="-mx-1.5 flex-row flex-wrap gap-y-4">
        {Array.from({ length: 4 }, (_, index) => (
          <View key={index} className="w-1/2 gap-2 px-1.5">
            <Skeleton className="aspect-[5/6] rounded-[24px]" />
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-4 w-2/5" />
          </View>
        ))}
      </View>
    </>
  );
}
