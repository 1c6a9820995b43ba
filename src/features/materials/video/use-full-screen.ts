import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useBackButton } from '@/components/ui/use-back-button';

export interface FullScreen {
  isActive: boolean;
  toggleFullScreen(): void;
}

/** Full screen follows the phone's rotation until the student enters or leaves it manually. */
export function useFullScreen(isPortraitVideo: boolean): FullScreen {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const [isRequested, setIsRequested] = useState<boolean>();
  const isActive = isRequested ?? width > height;

  // The navigator owns each screen's orientation, and restores it when the screen closes.
  useEffect(() => {
    const lockedOrientation = isRequested && !isPortraitVideo ? 'landscape' : 'portrait_up';
    navigation.setOptions({
      orientation: isRequested === undefined ? 'default' : lockedOrientation,
      gestureEnabled: !isActive,
      autoHideHomeIndicator: isActive,
      navigationBarHidden: isActive,
    } satisfies NativeStackNavigationOptions);
  }, [navigation, isRequested, isActive, isPortraitVideo]);
  useBackButton(isActive, () => setIsRequested(false));

  return { isActive, toggleFullScreen: () => setIsRequested(!isActive) };
}
