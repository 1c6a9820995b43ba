import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { useFontScale } from '@/theme/font-scaling';
import { Text } from '../ui/Text';
import type { TableContent } from './markdown-blocks';
import { MarkdownSpans } from './MarkdownSpans';
import { getTextMetrics } from './text-metrics';

const CELL_PADDING = 12;
const CHARACTER_WIDTH_EM = 0.5;
/** Reserves space for a cell whose characters are wider than the average. */
const EXTRA_CHARACTER_COUNT = 2;
const MAX_LINE_LENGTH = 26;
/** Of the window's width. Part of the next column stays visible, which shows that the table scrolls. */
const MAX_COLUMN_FRACTION = 0.6;

interface MarkdownTableProps {
  table: TableContent;
  textScale: number;
}

/** Fills the width, and scrolls sideways when its columns need more. */
export function MarkdownTable({ table, textScale }: MarkdownTableProps): ReactElement {
  const fontScale = useFontScale();
  const maxColumnWidth = useWindowDimensions().width * MAX_COLUMN_FRACTION;
  const metrics = getTextMetrics('small', textScale);
  // Rows lay out independently, so a column's width is estimated from its text.
  const characterWidth = metrics.fontSize * fontScale * CHARACTER_WIDTH_EM;
  const columnWidths = table.columns.map(({ maxLength }) => {
    const lineLength = Math.min(maxLength + EXTRA_CHARACTER_COUNT, MAX_LINE_LENGTH);
    return Math.min(lineLength * characterWidth + 2 * CELL_PADDING, maxColumnWidth);
  });

  return (
    <View className="mb-1 overflow-hidden rounded-input border border-border">
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="table" className="grow">
          {table.rows.map((cells, rowIndex) => {
            const isHeader = rowIndex === 0;
            return (
              <View
                key={rowIndex}
                role="row"
                className={mergeClasses(
                  'flex-row px-1',
                  isHeader ? 'bg-muted' : 'border-t border-border',
                )}
              >
                {cells.map((spans, index) => (
                  <View
                    key={index}
                    role={isHeader ? 'columnheader' : 'cell'}
                    style={{ width: columnWidths[index], flexGrow: 1, padding: CELL_PADDING }}
                  >
                    <Text
                      variant={isHeader ? 'label' : 'body'}
                      style={[metrics, { textAlign: table.columns[index]?.alignment }]}
                    >
                      <MarkdownSpans spans={spans} isParentBold={isHeader} />
                    </Text>
                  </View>
                ))}
              </View>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
