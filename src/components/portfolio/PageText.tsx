import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { FontFamily } from '@/theme/fonts';
import type { FontName, TextElement } from '@server/features/portfolio/layout/elements.rules';

const FONT_FAMILIES: Record<FontName, FontFamily> = {
  regular: 'BeVietnamPro_400Regular',
  bold: 'BeVietnamPro_700Bold',
  extraBold: 'BeVietnamPro_800ExtraBold',
  serif: 'Fraunces_400Regular',
};

interface PageTextProps {
  element: TextElement;
  scale: number;
}

/** Laid out at its size in the PDF and then scaled, because Android rounds a font size to pixels. */
export function PageText({ element: { frame, text, style }, scale }: PageTextProps): ReactElement {
  return (
    <View
      style={{
        position: 'absolute',
        left: frame.x * scale,
        top: frame.y * scale,
        width: frame.width,
        minHeight: frame.height,
        transformOrigin: 'left top',
        transform: [{ scale }],
      }}
    >
      <Text
        allowFontScaling={false}
        style={{
          color: style.color,
          fontFamily: FONT_FAMILIES[style.font],
          fontSize: style.size,
          lineHeight: style.size * style.lineHeight,
          letterSpacing: style.size * style.tracking,
          textAlign: style.isAlignedRight ? 'right' : 'auto',
        }}
      >
        {text}
      </Text>
    </View>
  );
}
