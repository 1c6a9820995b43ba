import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/theme/font-scaling';
import { Text } from '../ui/Text';
import type { Block, BlockContainer } from './markdown-blocks';
import { MarkdownContent } from './MarkdownContent';
import type { ImageMetadata } from './MarkdownImage';
import { getTextMetrics } from './text-metrics';

/** Deeper nesting would leave a phone no width for the text. */
const MAX_INDENT_COUNT = 5;

function getSpaceAbove({ content, containers }: Block): number {
  if (content.type !== 'text') return 16;
  if (content.headingLevel) return 24;
  return containers.some(({ marker }) => marker) ? 8 : 14;
}

interface IndentProps {
  container: BlockContainer;
  spaceAbove: number;
  textScale: number;
}

/** A quote's bar, which continues through the space between its blocks, or a list item's marker. */
function Indent({
  container: { marker, isStart },
  spaceAbove,
  textScale,
}: IndentProps): ReactElement {
  const fontScale = useFontScale();
  const marginTop = isStart ? spaceAbove : 0;
  if (!marker) return <View className="mr-4 w-1 bg-progress" style={{ marginTop }} />;

  const metrics = getTextMetrics('paragraph', textScale);
  const width = metrics.fontSize * fontScale * (0.6 + 0.55 * marker.length);
  return (
    <View style={{ marginTop, minWidth: width }}>
      {isStart && (
        <Text variant="label" color="primary" style={metrics}>
          {marker}
        </Text>
      )}
    </View>
  );
}

interface MarkdownBlockProps {
  block: Block;
  images: ImageMetadata[];
  textScale: number;
}

export function MarkdownBlock({ block, images, textScale }: MarkdownBlockProps): ReactElement {
  const spaceAbove = getSpaceAbove(block) * textScale;
  return (
    <View className="flex-row">
      {block.containers.slice(-MAX_INDENT_COUNT).map((container, index) => (
        <Indent key={index} container={container} spaceAbove={spaceAbove} textScale={textScale} />
      ))}
      <View className="flex-1" style={{ paddingTop: spaceAbove }}>
        <MarkdownContent
          // A recycled row must not keep another block's scroll offset or selection.
          key={block.position}
          content={block.content}
          images={images}
          textScale={textScale}
          isQuoted={block.containers.some(({ marker }) => !marker)}
        />
      </View>
    </View>
  );
}
