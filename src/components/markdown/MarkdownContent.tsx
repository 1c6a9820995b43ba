import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../ui/Text';
import type { BlockContent } from './markdown-blocks';
import { MarkdownImage, type ImageMetadata } from './MarkdownImage';
import { MarkdownSpans, MONOSPACE_FONT } from './MarkdownSpans';
import { MarkdownTable } from './MarkdownTable';
import { getTextMetrics, type TextRole } from './text-metrics';

const HEADING_ROLES: Record<number, TextRole> = { 1: 'heading1', 2: 'heading2' };

interface MarkdownContentProps {
  content: BlockContent;
  images: ImageMetadata[];
  textScale: number;
  isQuoted: boolean;
}

export function MarkdownContent({
  content,
  images,
  textScale,
  isQuoted,
}: MarkdownContentProps): ReactElement {
  switch (content.type) {
    case 'text':
      return content.headingLevel ? (
        <Text
          role="heading"
          variant="heading"
          style={getTextMetrics(HEADING_ROLES[content.headingLevel] ?? 'heading3', textScale)}
        >
          <MarkdownSpans spans={content.spans} isParentBold />
        </Text>
      ) : (
        <Text
          selectable
          color={isQuoted ? 'muted-foreground' : 'foreground'}
          style={getTextMetrics('paragraph', textScale)}
        >
          <MarkdownSpans spans={content.spans} />
        </Text>
      );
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
