import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useFontScale } from '@/theme/font-scaling';
import { Icon } from '../ui/Icon';
import type { Checkbox } from './markdown-blocks';
import { getTextMetrics } from './text-metrics';
import type { Checklist } from './use-checklist';

const ICON_SIZE_EM = 1.3;
export const CHECKBOX_WIDTH_EM = 2;

interface MarkdownCheckboxProps {
  checkbox: Checkbox;
  /** Without it, the box is read-only. */
  checklist?: Checklist;
  label: string;
  textScale: number;
}

/** Centred on the first line of its list item. A press anywhere on that item toggles it too. */
export function MarkdownCheckbox({
  checkbox,
  checklist,
  label,
  textScale,
}: MarkdownCheckboxProps): ReactElement {
  const { fontSize, lineHeight } = getTextMetrics('paragraph', textScale * useFontScale());
  const isChecked = checklist?.isChecked(checkbox) ?? checkbox.isChecked;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      disabled={!checklist}
      onPress={() => checklist?.toggleCheckbox(checkbox)}
      className="justify-center active:opacity-60"
      style={{ width: fontSize * CHECKBOX_WIDTH_EM, height: lineHeight }}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        size={fontSize * ICON_SIZE_EM}
        color={isChecked ? 'primary' : 'muted-foreground'}
      />
    </Pressable>
  );
}
