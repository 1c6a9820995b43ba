import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';

const CARD_COUNT = 3;

export function CatalogueSkeleton(): ReactElement[] {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <View key={index} className="overflow-hidden rounded-card border border-border">
      <Skeleton className="aspect-[2] w-full rounded-none" />
      <View className="gap-2.5 p-4">
        <Skeleton className="h-5 w-3/5" />
        <Skeleton className="h-3.5 w-2/5" />
      </View>
    </View>
  ));
}
