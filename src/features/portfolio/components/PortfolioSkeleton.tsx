import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';

export function PortfolioSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-44 rounded-card" />
      <Skeleton className="h-6 w-2/5" />
      <View className="-m-1 flex-row flex-wrap">
        {Array.from({ length: 6 }, (_, index) => (
          <View key={index} className="w-1/3 p-1">
            <Skeleton className="aspect-[4/5] rounded-thumbnail" />
          </View>
        ))}
      </View>
    </>
  );
}
