import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  // Undefined in a sheet, which renders outside the screens.
  const screenNavigation = use(NavigationContext);
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (screenNavigation && !screenNavigation.isFocused()) return false;
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, screenNavigation]);
}
