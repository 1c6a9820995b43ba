import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { getBlockText, type Block } from './markdown-blocks';
import { MarkdownContent } from './MarkdownContent';
import type { ImageMetadata } from './MarkdownImage';
import { MarkdownIndent } from './MarkdownIndent';
import type { Checklist } from './use-checklist';

/** Deeper nesting would leave a phone no width for the text. */
const MAX_INDENT_COUNT = 5;

function getSpaceAbove({ content, containers }: Block): number {
  // With one line of text, a checklist's item is 44 points high.
  if (content.type !== 'text' || containers.at(-1)?.checkbox) return 16;
  if (content.headingLevel) return 24;
  return containers.some(({ marker }) => marker) ? 8 : 14;
}

export interface MarkdownBlockProps {
  block: Block;
  images: ImageMetadata[];
  textScale: number;
  checklist?: Checklist;
  isHighlighted?: boolean;
  /** Handles a long press on a block of text, instead of the system's text selection. */
  onSelectBlock?(block: Block): void;
}

export function MarkdownBlock({
  block,
  images,
  textScale,
  checklist,
  isHighlighted = false,
  onSelectBlock,
}: MarkdownBlockProps): ReactElement {
  const spaceAbove = getSpaceAbove(block) * textScale;
  const text = getBlockText(block);
  const checkbox = block.containers.at(-1)?.checkbox;
  const onPress = checklist && checkbox && (() => checklist.toggleCheckbox(checkbox));
  const onSelect = onSelectBlock && text.trim() ? () => onSelectBlock(block) : undefined;

  const row = (
    <View className="flex-row">
      {block.containers.slice(-MAX_INDENT_COUNT).map((container, index) => (
        <MarkdownIndent
          key={index}
          container={container}
          checklist={checklist}
          label={text}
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
          isHighlighted={isHighlighted}
          onSelect={onSelect}
        />
      </View>
    </View>
  );

  if (!onPress && !onSelect) return row;
  return (
    <Pressable
      // A screen reader reaches the checkbox, the text and its links separately.
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onLongPress={onSelect}
    >
      {row}
    </Pressable>
  );
}
