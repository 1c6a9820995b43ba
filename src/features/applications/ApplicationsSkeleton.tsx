import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StudentSkeleton } from '@/components/students/StudentSkeleton';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';

const CARD_COUNT = 3;

export function ApplicationsSkeleton(): ReactElement {
  return (
    <>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-4">
          <StudentSkeleton />
          <Skeleton className="h-4 w-1/2" />
          <View className="flex-row gap-2">
            <Skeleton className="h-11 flex-1" />
            <Skeleton className="h-11 flex-1" />
          </View>
        </Card>
      ))}
    </>
  );
}
