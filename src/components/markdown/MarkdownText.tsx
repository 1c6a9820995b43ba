import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { Text, type TextProps } from '../ui/Text';
import type { TextContent } from './markdown-blocks';
import { MarkdownSpans } from './MarkdownSpans';
import { getTextMetrics, type TextRole } from './text-metrics';

const HEADING_ROLES: Record<number, TextRole> = { 1: 'heading1', 2: 'heading2' };

export interface MarkdownTextProps {
  content: TextContent;
  textScale: number;
  isQuoted: boolean;
  isHighlighted: boolean;
  /** A screen reader's equivalent of a long press on the block. */
  onSelect?(): void;
}

/** A heading or a paragraph. */
export function MarkdownText({
  content: { headingLevel, spans },
  textScale,
  isQuoted,
  isHighlighted,
  onSelect,
}: MarkdownTextProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const children = <MarkdownSpans spans={spans} isParentBold={headingLevel !== undefined} />;
  const textProps: TextProps = headingLevel
    ? {
        role: 'heading',
        variant: 'heading',
        style: getTextMetrics(HEADING_ROLES[headingLevel] ?? 'heading3', textScale),
      }
    : {
        selectable: !onSelect,
        color: isQuoted ? 'muted-foreground' : 'foreground',
        style: getTextMetrics('paragraph', textScale),
      };

  return (
    <Text
      {...textProps}
      accessibilityActions={onSelect && [{ name: 'select', label: t('notes.passage.title') }]}
      onAccessibilityAction={onSelect}
    >
      {isHighlighted ? (
        <NativeText testID="highlight" style={{ backgroundColor: colors.highlight }}>
          {children}
        </NativeText>
      ) : (
        children
      )}
    </Text>
  );
}
