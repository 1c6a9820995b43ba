import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton } from '@/components/ui/Skeleton';

const ROW_COUNT = 7;
const COLUMN_COUNT = 3;

export function GradebookSkeleton(): ReactElement {
  return (
    <ListGroup>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-5 px-3.5 py-[7px]">
          <Skeleton className="h-4 flex-1" />
          {Array.from({ length: COLUMN_COUNT }, (_column, columnIndex) => (
            <Skeleton key={columnIndex} className="h-10 w-11 rounded-[14px]" />
          ))}
        </View>
      ))}
    </ListGroup>
  );
}
