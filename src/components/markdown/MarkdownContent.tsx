import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../ui/Text';
import type { BlockContent } from './markdown-blocks';
import { MarkdownImage, type ImageMetadata } from './MarkdownImage';
import { MONOSPACE_FONT } from './MarkdownSpans';
import { MarkdownTable } from './MarkdownTable';
import { MarkdownText, type MarkdownTextProps } from './MarkdownText';
import { getTextMetrics } from './text-metrics';

interface MarkdownContentProps extends Omit<MarkdownTextProps, 'content'> {
  content: BlockContent;
  images: ImageMetadata[];
}

export function MarkdownContent({
  content,
  images,
  ...textProps
}: MarkdownContentProps): ReactElement {
  const { textScale } = textProps;
  switch (content.type) {
    case 'text':
      return <MarkdownText content={content} {...textProps} />;
    case 'image':
      return (
        <MarkdownImage
          image={content}
          metadata={images.find(({ fileKey }) => fileKey === content.fileKey)}
        />
      );
    case 'table':
      return <MarkdownTable table={content} textScale={textScale} />;
    case 'code':
      return (
        <ScrollView horizontal tabIndex={0} className="rounded-input bg-muted">
          <Text
            selectable
            className="p-4"
            style={[getTextMetrics('small', textScale), { fontFamily: MONOSPACE_FONT }]}
          >
            {content.text}
          </Text>
        </ScrollView>
      );
    case 'rule':
      return <View role="separator" className="my-2 h-px bg-border" />;
  }
}
