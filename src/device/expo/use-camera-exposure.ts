import { useEffect, useState } from 'react';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { logFailure } from '@/lib/logger';

type CameraExposure = 'pending' | 'exposed' | 'protected';

async function checkCameraExposure(): Promise<CameraExposure> {
  try {
    return (await PermissionsAndroid.check('android.permission.CAMERA')) ? 'exposed' : 'protected';
  } catch (error) {
    logFailure('check the camera permission', error);
    return 'exposed';
  }
}

/** Android's WebView grants the app's camera permission to any page, without a prompt. */
export function useCameraExposure(): CameraExposure {
  const [exposure, setExposure] = useState<CameraExposure>(
    Platform.OS === 'android' ? 'pending' : 'protected',
  );
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const updateExposure = (): void => void checkCameraExposure().then(setExposure);
    updateExposure();
    // The permission's dialog and the system settings both pause the app.
    const subscription = AppState.addEventListener('change', updateExposure);
    return () => subscription.remove();
  }, []);
  return exposure;
}
