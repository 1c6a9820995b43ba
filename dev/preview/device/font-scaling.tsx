import { createContext, use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useStore } from 'zustand';
import type { FontScaling } from '@/device/font-scaling';
import { previewSettingsStore } from '../preview-settings.store';

const HasScaledParentContext = createContext(false);

function useFontScale(): number {
  return useStore(previewSettingsStore, (settings) => settings.textScale);
}

function ScaledText({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const fontScale = useFontScale();
  if (fontScale === 1 || use(HasScaledParentContext)) return <Text {...props} />;

  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  return (
    <Text {...props}>
      <span style={{ fontSize: `${scale}em`, lineHeight: `${scale}lh` }}>
        <HasScaledParentContext value>{props.children}</HasScaledParentContext>
      </span>
    </Text>
  );
}

export const browserFontScaling: FontScaling = { ScaledText, useFontScale };
