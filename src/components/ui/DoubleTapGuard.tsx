import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Covers its parent, or `frame` within it, for a moment after mounting, so that the second tap of a
 * double tap does not press what the first tap brought under the finger. It must be the last child.
 */
export function DoubleTapGuard({ frame }: { frame?: ViewStyle }): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // React Native removes a view that draws nothing unless `collapsable` is false.
  return isActive ? (
    <View collapsable={false} className={frame ? 'absolute' : 'absolute inset-0'} style={frame} />
  ) : null;
}
