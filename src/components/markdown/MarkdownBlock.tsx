import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinSpans, type Block } from './markdown-blocks';
import { MarkdownContent } from './MarkdownContent';
import type { ImageMetadata } from './MarkdownImage';
import { MarkdownIndent } from './MarkdownIndent';

/** Deeper nesting would leave a phone no width for the text. */
const MAX_INDENT_COUNT = 5;

function getSpaceAbove({ content, containers }: Block): number {
  if (content.type !== 'text') return 16;
  if (content.headingLevel) return 24;
  return containers.some(({ marker }) => marker) ? 8 : 14;
}

interface MarkdownBlockProps {
  block: Block;
  images: ImageMetadata[];
  textScale: number;
}

export function MarkdownBlock({ block, images, textScale }: MarkdownBlockProps): ReactElement {
  const spaceAbove = getSpaceAbove(block) * textScale;
  const label = block.content.type === 'text' ? joinSpans(block.content.spans) : '';
  return (
    <View className="flex-row">
      {block.containers.slice(-MAX_INDENT_COUNT).map((container, index) => (
        <MarkdownIndent
          key={index}
          container={container}
          label={label}
          spaceAbove={spaceAbove}
          textScale={textScale}
        />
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
