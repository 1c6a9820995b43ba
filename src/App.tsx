import './i18n/i18n';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { ToastHost } from './components/layout/ToastHost';
import type { Dependencies } from './device/device';
import { usePreference } from './hooks/use-preference';
import { AppNavigator } from './navigation/AppNavigator';
import { BackgroundSync } from './providers/BackgroundSync';
import { SessionErrorBoundary } from './providers/SessionErrorBoundary';
import { SessionProvider } from './providers/SessionProvider';
import { appearancePreference } from './stores/preferences.store';
import { FontScalingContext } from './theme/font-scaling';
import { FONT_SOURCES } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

function SessionContent(): ReactElement {
  const [appearance] = usePreference(appearancePreference);
  return (
    <ThemeProvider appearance={appearance}>
      <StatusBar style="auto" />
      <AppNavigator>
        <BackgroundSync />
        <ToastHost />
      </AppNavigator>
    </ThemeProvider>
  );
}

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  const { SafeAreaProvider, fontScaling } = dependencies.device;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <FontScalingContext value={fontScaling}>
            <ErrorBoundary>
              <SessionProvider dependencies={dependencies}>
                <SessionErrorBoundary>
                  {(areFontsLoaded || fontError !== null) && <SessionContent />}
                </SessionErrorBoundary>
              </SessionProvider>
            </ErrorBoundary>
          </FontScalingContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
