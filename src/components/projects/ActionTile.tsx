import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  className?: string;
  onPress(): void;
}

/** A button in the shape of a `WorkThumbnail`. */
export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  ...pressableProps
}: ActionTileProps): ReactElement {
  return (
    <SpringPressable
      {...pressableProps}
      aria-label={accessibilityLabel}
      surfaceClassName="aspect-[4/5] items-center justify-center gap-1.5 rounded-thumbnail bg-primary-subtle p-1"
    >
      <Icon icon={icon} size={24} color="primary" />
      <Text
        variant="control"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
        className="text-center"
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
