import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { Text } from '../ui/Text';

interface AnnotationNumberProps {
  number: number;
  isSelected?: boolean;
}

/** The numbered disc that links a marker on an image to its comment. */
export function AnnotationNumber({ number, isSelected }: AnnotationNumberProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'h-7 min-w-7 items-center justify-center rounded-full px-1',
        isSelected ? 'bg-annotation' : 'bg-primary',
      )}
    >
      <Text
        variant="badge"
        color={isSelected ? 'on-media' : 'primary-foreground'}
        allowFontScaling={false}
      >
        {number}
      </Text>
    </View>
  );
}
