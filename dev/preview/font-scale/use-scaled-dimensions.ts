import { useWindowDimensions, type ScaledSize } from 'react-native';
import { useStore } from 'zustand';
import { previewSettingsStore } from '../preview-settings.store';

/** `useWindowDimensions`, with the simulated phone's text size as `fontScale`. */
export default function useScaledDimensions(): ScaledSize {
  const fontScale = useStore(previewSettingsStore, (settings) => settings.textScale);
  return { ...useWindowDimensions(), fontScale };
}
