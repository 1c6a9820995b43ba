import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { IsSheetClosingContext } from '@/components/ui/sheet-closing-context';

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
