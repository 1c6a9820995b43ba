import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextStyle } from 'react-native';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { FontFamily } from '@/theme/fonts';
import { useTheme } from '@/theme/ThemeProvider';
import type { Span } from './markdown-blocks';

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

function getFontFamily(span: Span, isParentBold: boolean): FontFamily | undefined {
  if (span.isItalic) {
    const isBold = span.isBold || isParentBold;
    return isBold ? 'BeVietnamPro_700Bold_Italic' : 'BeVietnamPro_400Regular_Italic';
  }
  return span.isBold && !isParentBold ? 'BeVietnamPro_700Bold' : undefined;
}

function LinkSpan({
  url,
  text,
  style,
}: {
  url: string;
  text: string;
  style: TextStyle;
}): ReactElement {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  return (
    <NativeText
      role="link"
      onPress={() => openUrl(url)}
      style={[{ color: colors.primary, textDecorationLine: 'underline' }, style]}
    >
      {text}
    </NativeText>
  );
}

interface MarkdownSpansProps {
  spans: Span[];
  isParentBold?: boolean;
}

/** The content of a `Text`, whose size and colour the spans inherit. */
export function MarkdownSpans({ spans, isParentBold = false }: MarkdownSpansProps): ReactElement[] {
  const { colors } = useTheme();
  return spans.map((span, index) => {
    const fontFamily = getFontFamily(span, isParentBold);
    const style: TextStyle = {
      ...(fontFamily && { fontFamily }),
      ...(span.isCode && { fontFamily: MONOSPACE_FONT, backgroundColor: colors.muted }),
      ...(span.isStruck && { textDecorationLine: 'line-through' }),
    };
    return span.url ? (
      <LinkSpan key={index} url={span.url} text={span.text} style={style} />
    ) : (
      <NativeText key={index} style={style}>
        {span.text}
      </NativeText>
    );
  });
}
