import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { SHADOWS } from '@/theme/shadows';

interface ListGroupItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row's part of a group's card. A virtualised list uses it directly. */
export function ListGroupItem({ index, itemCount, children }: ListGroupItemProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'overflow-hidden border-x border-t border-border bg-card',
        index === 0 && 'rounded-t-card',
        index === itemCount - 1 && 'rounded-b-card border-b',
      )}
    >
      {children}
    </View>
  );
}

/** A card whose children are rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-card" style={SHADOWS.card}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
