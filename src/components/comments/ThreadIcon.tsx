import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnnotationNumber } from '../annotations/AnnotationNumber';
import { Icon } from '../ui/Icon';

interface ThreadIconProps {
  /** Null for an overall comment. */
  number: number | null;
  isSelected?: boolean;
}

export function ThreadIcon({ number, isSelected }: ThreadIconProps): ReactElement {
  if (number !== null) return <AnnotationNumber number={number} isSelected={isSelected} />;
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-primary-subtle">
      <Icon icon={MessageCircle} size={15} color="primary" />
    </View>
  );
}
