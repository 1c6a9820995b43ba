import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenUrl } from '@/hooks/use-open-url';
import {
  PAGE_MARGIN,
  type PortfolioPage,
  type Size,
  type TextStyle,
} from '@server/features/portfolio/layout/elements.rules';
import { Text, type TextProps } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface PageTranscriptProps {
  page: PortfolioPage;
  pageSize: Size;
}

/** In every theme, headings have negative `tracking` and overlines have positive `tracking`. */
function getTextProps({ tracking }: TextStyle): TextProps {
  if (tracking < 0) return { role: 'heading', variant: 'heading' };
  return { variant: tracking > 0 ? 'overline' : 'body', color: 'muted-foreground' };
}

/** A page's text without its footer, at the phone's text size. */
export function PageTranscript({ page, pageSize }: PageTranscriptProps): ReactElement {
  const openUrl = useOpenUrl();
  const elements = page.elements
    .filter((element) => element.type === 'text')
    .filter(({ frame }) => frame.y < pageSize.height - PAGE_MARGIN);

  return (
    <View className="gap-1 px-1 pb-4 pt-3">
      {elements.map(({ text, style, url }, index) =>
        url ? (
          <TextButton
            key={index}
            label={text}
            onPress={() => openUrl(url)}
            className="items-start"
          />
        ) : (
          <Text key={index} {...getTextProps(style)}>
            {text}
          </Text>
        ),
      )}
    </View>
  );
}
