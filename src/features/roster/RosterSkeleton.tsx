import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StudentSkeleton } from '@/components/students/StudentSkeleton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton } from '@/components/ui/Skeleton';

const STAT_COUNT = 3;
const ROW_COUNT = 6;

export function RosterSkeleton({ hasHeader }: { hasHeader: boolean }): ReactElement {
  return (
    <>
      {hasHeader && (
        <>
          <View className="flex-row gap-2">
            {Array.from({ length: STAT_COUNT }, (_, index) => (
              <Skeleton key={index} className="h-16 flex-1 rounded-thumbnail" />
            ))}
          </View>
          <Skeleton className="h-11" />
          <Skeleton className="h-12" />
        </>
      )}
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="px-4 py-3">
            <StudentSkeleton />
          </View>
        ))}
      </ListGroup>
    </>
  );
}
