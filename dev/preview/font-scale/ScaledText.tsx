import { createContext, use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useStore } from 'zustand';
import { previewSettingsStore } from '../preview-settings.store';

const HasScaledParentContext = createContext(false);

/** `Text`, whose font size and line height follow the simulated phone's text size. */
export default function ScaledText({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const textScale = useStore(previewSettingsStore, (settings) => settings.textScale);
  if (textScale === 1 || use(HasScaledParentContext)) return <Text {...props} />;

  const scale = allowFontScaling ? Math.min(textScale, maxFontSizeMultiplier || Infinity) : 1;
  return (
    <Text {...props}>
      <span style={{ fontSize: `${scale}em`, lineHeight: `${scale}lh` }}>
        <HasScaledParentContext value>{props.children}</HasScaledParentContext>
      </span>
    </Text>
  );
}
