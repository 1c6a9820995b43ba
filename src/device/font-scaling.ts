import type { ComponentType } from 'react';
import type { TextProps } from 'react-native';

/** The phone's text size setting. */
export interface FontScaling {
  /** Text that grows with the setting, up to its `maxFontSizeMultiplier`. */
  ScaledText: ComponentType<TextProps>;
  useFontScale(): number;
}
