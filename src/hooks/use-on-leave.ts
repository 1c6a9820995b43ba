import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent } from 'react';

/** True for the content of a sheet during its closing animation. */
export const IsSheetClosingContext = createContext(false);

/**
 * Calls `callback` when the user closes the component's sheet or screen. An unmount would not do,
 * because an expired sign-in and a deleted record cause one too.
 */
export function useOnLeave(callback: () => void): void {
  const screenNavigation = use(NavigationContext);
  const isSheetClosing = use(IsSheetClosingContext);
  const onLeave = useEffectEvent(callback);

  useEffect(
    () => screenNavigation?.addListener('beforeRemove', () => onLeave()),
    [screenNavigation],
  );
  useEffect(() => {
    if (isSheetClosing) onLeave();
  }, [isSheetClosing]);
}
