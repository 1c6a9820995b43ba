import {
  createPathConfigForStaticNavigation,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ConflictHost } from '@/components/conflicts/ConflictHost';
import { PressGuardProvider } from '@/components/ui/PressGuardProvider';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { useIsVisitor } from '@/hooks/use-role';
import { useSession } from '@/session/session-context';
import { useTheme } from '@/theme/ThemeProvider';
import { RootStack } from './root-stack';
import { useInterruptedNavigation } from './use-interrupted-navigation';

const RootStackComponent = RootStack.getComponent();
const LINKED_SCREENS = createPathConfigForStaticNavigation(RootStack) ?? {};

/** `children` and sheets render above every screen, and can navigate. */
export function AppNavigator({ children }: { children: ReactNode }): ReactElement {
  const { isDark, colors } = useTheme();
  const isVisitor = useIsVisitor();
  const { hideToast } = useSession().toastStore.getState();
  const navigationRef = useNavigationContainerRef();
  const initialState = useInterruptedNavigation(navigationRef);

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  const linking = useMemo(() => {
    // A deep link on a cold start opens above this screen, so that Back has a destination.
    const initialRouteName = isVisitor ? ('Welcome' as const) : ('Tabs' as const);
    return {
      prefixes: [createURL('/'), 'croquis://'],
      getInitialURL: getLinkingURL,
      config: { initialRouteName, screens: LINKED_SCREENS },
    };
  }, [isVisitor]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={hideSplashScreen}
    >
      <PressGuardProvider>
        <SheetProvider onSheetOpen={hideToast}>
          <RootStackComponent />
          <ConflictHost />
        </SheetProvider>
        {children}
      </PressGuardProvider>
    </NavigationContainer>
  );
}
