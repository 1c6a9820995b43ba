import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { ListCell } from '../layout/ListCell';
import { useScrollProps } from '../layout/use-scroll-props';
import type { Block } from './markdown-blocks';
import { MarkdownBlock, type MarkdownBlockProps } from './MarkdownBlock';
import type { ImageMetadata } from './MarkdownImage';

interface MarkdownListProps
  extends
    Omit<FlashListProps<Block>, 'data' | 'renderItem'>,
    Pick<MarkdownBlockProps, 'checklist' | 'onSelectBlock'> {
  ref?: Ref<FlashListRef<Block>>;
  /** The result of `parseMarkdown`. */
  blocks: Block[];
  /** Gives each stored image its size and placeholder before it loads. */
  images: ImageMetadata[];
  textScale?: number;
  highlightedBlocks?: Pick<Set<Block>, 'has'>;
}

function getBlockType(block: Block): string {
  return block.content.type;
}

/** A scrolling Markdown document that renders only the blocks near the screen. */
export function MarkdownList({
  blocks,
  images,
  textScale = 1,
  checklist,
  highlightedBlocks,
  onSelectBlock,
  ...listProps
}: MarkdownListProps): ReactElement {
  const scrollProps = useScrollProps();
  const renderBlock = useCallback(
    ({ item }: { item: Block }) => (
      <MarkdownBlock
        block={item}
        images={images}
        textScale={textScale}
        checklist={checklist}
        isHighlighted={highlightedBlocks?.has(item)}
        onSelectBlock={onSelectBlock}
      />
    ),
    [images, textScale, checklist, highlightedBlocks, onSelectBlock],
  );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={blocks}
      renderItem={renderBlock}
      getItemType={getBlockType}
      tabIndex={0}
      {...scrollProps}
      {...listProps}
    />
  );
}
