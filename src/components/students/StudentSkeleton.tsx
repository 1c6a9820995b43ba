import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../ui/Skeleton';

export function StudentSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-2/5" />
        <Skeleton className="h-3 w-4/5" />
      </View>
    </View>
  );
}
