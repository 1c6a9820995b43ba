import { use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBarHeightContext } from '@/components/layout/Screen';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useIsShortWindow } from '@/hooks/use-window-size';

const LANDSCAPE_PANEL_WIDTH = 344;
/** Of the window's height. */
const PANEL_FRACTIONS = { regular: 0.41, expanded: 0.56 };

interface ReviewLayoutProps {
  header: ReactNode;
  canvas: ReactNode;
  /** Ends with a `BottomBar`. */
  panel: ReactNode;
  isPanelExpanded: boolean;
}

/** Gives `canvas` the space that `panel` and the keyboard leave, so that neither covers a marker. */
export function ReviewLayout({
  header,
  canvas,
  panel,
  isPanelExpanded,
}: ReviewLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [barHeight] = use(BottomBarHeightContext);
  const keyboardHeight = useKeyboardHeight();
  const isShortWindow = useIsShortWindow();
  const isLandscape = width > height;
  const panelFraction = PANEL_FRACTIONS[isPanelExpanded ? 'expanded' : 'regular'];
  const portraitStyle = keyboardHeight
    ? { height: keyboardHeight + barHeight }
    : { minHeight: height * panelFraction };

  // Both orientations have the same tree, so a rotation keeps the zoom and the focused field.
  return (
    <View className={isLandscape ? 'flex-1 flex-row' : 'flex-1'}>
      <View
        className="flex-1"
        style={isLandscape && { marginBottom: Math.max(keyboardHeight, bottom) }}
      >
        {!(isShortWindow && keyboardHeight > 0) && header}
        {canvas}
      </View>
      <View style={isLandscape ? { width: LANDSCAPE_PANEL_WIDTH } : portraitStyle}>{panel}</View>
    </View>
  );
}
