import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Icon } from './Icon';
import { Text } from './Text';

const SURFACE_CLASSES = {
  completed: 'bg-primary',
  current: 'border-2 border-primary bg-primary-subtle',
  open: 'bg-muted',
};

export type MarkerStatus = keyof typeof SURFACE_CLASSES;

interface NumberMarkerProps {
  number: number;
  status: MarkerStatus;
  label: string;
}

/** The number of an item in a sequence, or a tick once it is completed. */
export function NumberMarker({ number, status, label }: NumberMarkerProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={mergeClasses(
        'h-9 w-9 items-center justify-center rounded-full',
        SURFACE_CLASSES[status],
      )}
    >
      {status === 'completed' ? (
        <Icon icon={Check} size={18} color="primary-foreground" />
      ) : (
        <Text
          variant="control"
          color={status === 'current' ? 'primary' : 'muted-foreground'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          className="font-bold"
        >
          {number}
        </Text>
      )}
    </View>
  );
}
