import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { previewSettingsStore } from '../preview-settings.store';

const PHONE_INSETS = { top: 54, bottom: 28, left: 0, right: 0 };

/** Simulates a phone's display: its insets and text size. */
export function BrowserSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const textScale = useStore(previewSettingsStore, (settings) => settings.textScale);
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
      {textScale !== 1 && (
        <style>{`input, textarea { font-size: ${textScale}rem !important; line-height: normal !important }`}</style>
      )}
    </SafeAreaFrameContext>
  );
}
