import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/theme/font-scaling';
import { Text } from '../ui/Text';
import { isBullet, type BlockContainer } from './markdown-blocks';
import { CHECKBOX_WIDTH_EM, MarkdownCheckbox } from './MarkdownCheckbox';
import { getTextMetrics } from './text-metrics';
import type { Checklist } from './use-checklist';

interface MarkdownIndentProps {
  container: BlockContainer;
  checklist?: Checklist;
  /** The block's text, which names its checkbox. */
  label: string;
  spaceAbove: number;
  textScale: number;
}

/** A run of the narrow letter i counts once, so that `i.`, `ii.` and `iii.` share an indentation. */
function estimateWidthEm(marker: string): number {
  return 0.6 + 0.55 * marker.replace(/i+/gi, 'i').length;
}

/** A quote's bar, which continues through the space between its blocks, or a list item's marker. */
export function MarkdownIndent({
  container: { marker, checkbox, isStart },
  checklist,
  label,
  spaceAbove,
  textScale,
}: MarkdownIndentProps): ReactElement {
  const fontScale = useFontScale();
  const marginTop = isStart ? spaceAbove : 0;
  if (!marker) return <View className="mr-4 w-1 bg-progress" style={{ marginTop }} />;

  const metrics = getTextMetrics('paragraph', textScale);
  const emSize = metrics.fontSize * fontScale;
  const isMarkerVisible = !(checkbox && isBullet(marker));
  const markerWidth = isMarkerVisible ? emSize * estimateWidthEm(marker) : 0;
  const checkboxWidth = checkbox ? emSize * CHECKBOX_WIDTH_EM : 0;
  return (
    <View
      className="flex-row items-start"
      style={{ marginTop, minWidth: markerWidth + checkboxWidth }}
    >
      {isStart && isMarkerVisible && (
        <Text variant="label" color="primary" style={[metrics, { minWidth: markerWidth }]}>
          {marker}
        </Text>
      )}
      {isStart && checkbox && (
        <MarkdownCheckbox
          checkbox={checkbox}
          checklist={checklist}
          label={label}
          textScale={textScale}
        />
      )}
    </View>
  );
}
