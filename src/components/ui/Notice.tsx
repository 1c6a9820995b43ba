import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { useFontScale } from '@/theme/font-scaling';
import { TONES, type Tone } from '@/theme/tones';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: LucideIcon;
  /** Short text at the end: a figure, or what pressing does. */
  detail?: string;
  onPress?(): void;
}

/** A tinted banner. `detail` stays beside `message` unless it is long or the text is large. */
export function Notice({
  message,
  tone,
  icon = CircleAlert,
  detail,
  onPress,
}: NoticeProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  const className = mergeClasses(
    'min-h-11 flex-row items-center gap-2.5 rounded-thumbnail px-3.5 py-2.5',
    backgroundClass,
  );
  const messageWidthPercent = Math.min(50 * useFontScale(), 100);
  const isErrorAction = tone === 'danger' && onPress !== undefined;
  const content = (
    <>
      <Icon icon={icon} size={18} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5">
        <Text
          variant="caption"
          color={color}
          className="min-w-0 shrink grow font-semibold"
          style={{ flexBasis: `${messageWidthPercent}%` }}
        >
          {message}
        </Text>
        {detail ? (
          <Text
            variant="caption"
            color={color}
            className={mergeClasses('font-bold', isErrorAction && 'underline')}
          >
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (onPress) {
    return (
      <SpringPressable onPress={onPress} surfaceClassName={className}>
        {content}
      </SpringPressable>
    );
  }
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={className}
    >
      {content}
    </View>
  );
}
