import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { DoubleTapGuard } from './DoubleTapGuard';

/** How far the second tap of a double tap lands from the first, at most. */
const DOUBLE_TAP_SLOP = 32;

type Press = Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY'> & { time: number };

const ReportPressContext = createContext<(press: Press) => void>(() => undefined);

/** Covers the point of the last guarded press, whichever screen or sheet is beneath it by then. */
export function PressGuardProvider({ children }: { children: ReactNode }): ReactElement {
  const [press, setPress] = useState<Press>();
  return (
    <ReportPressContext value={setPress}>
      {children}
      {press && (
        <DoubleTapGuard
          key={press.time}
          frame={{
            left: press.pageX - DOUBLE_TAP_SLOP,
            top: press.pageY - DOUBLE_TAP_SLOP,
            width: 2 * DOUBLE_TAP_SLOP,
            height: 2 * DOUBLE_TAP_SLOP,
          }}
        />
      )}
    </ReportPressContext>
  );
}

/** Wraps `onPress`, so that the second tap of a double tap presses nothing. */
export function useGuardedPress(onPress?: () => void): (event?: GestureResponderEvent) => void {
  const reportPress = use(ReportPressContext);
  return (event) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A press by a screen reader or a keyboard has no coordinates.
    if (pageX && pageY) reportPress({ pageX, pageY, time: Date.now() });
    onPress?.();
  };
}
