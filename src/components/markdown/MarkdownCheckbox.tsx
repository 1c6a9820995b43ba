import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/theme/font-scaling';
import { Icon } from '../ui/Icon';
import type { Checkbox } from './markdown-blocks';
import { getTextMetrics } from './text-metrics';

const ICON_SIZE_EM = 1.3;
export const CHECKBOX_WIDTH_EM = 2;

interface MarkdownCheckboxProps {
  checkbox: Checkbox;
  label: string;
  textScale: number;
}

/** A read-only box, centred on the first line of its list item. */
export function MarkdownCheckbox({
  checkbox: { isChecked },
  label,
  textScale,
}: MarkdownCheckboxProps): ReactElement {
  const { fontSize, lineHeight } = getTextMetrics('paragraph', textScale * useFontScale());
  return (
    <View
      accessible
      role="checkbox"
      aria-checked={isChecked}
      aria-disabled
      aria-label={label}
      className="justify-center"
      style={{ width: fontSize * CHECKBOX_WIDTH_EM, height: lineHeight }}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        size={fontSize * ICON_SIZE_EM}
        color={isChecked ? 'primary' : 'muted-foreground'}
      />
    </View>
  );
}
