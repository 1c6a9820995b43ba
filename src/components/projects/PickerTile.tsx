import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WorkItem } from '@/services/generated/api';
import { SpringPressable } from '../ui/SpringPressable';
import { PositionBadge } from './PositionBadge';
import { WorkThumbnail } from './WorkThumbnail';

interface PickerTileProps {
  item: WorkItem;
  label: string;
  /** The item's index in the portfolio, or -1. */
  selectionIndex: number;
  onToggle(): void;
}

export function PickerTile({
  item,
  label,
  selectionIndex,
  onToggle,
}: PickerTileProps): ReactElement {
  const isSelected = selectionIndex >= 0;

  return (
    <SpringPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onToggle}
      className="w-1/3 p-1"
    >
      <WorkThumbnail item={item} />
      {isSelected && (
        <View className="absolute inset-0 rounded-thumbnail border-[3px] border-primary" />
      )}
      <View className="absolute left-2 top-2">
        {isSelected ? (
          <PositionBadge index={selectionIndex} isHighlighted />
        ) : (
          <View className="h-6 w-6 rounded-full border-[1.5px] border-muted-foreground bg-white/80" />
        )}
      </View>
    </SpringPressable>
  );
}
