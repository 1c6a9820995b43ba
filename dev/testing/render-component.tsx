import '@/i18n/i18n';
import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { SessionContext } from '@/session/session-context';
import { FontScalingContext } from '@/theme/font-scaling';
import { FakeSafeAreaProvider } from '../fakes/device/FakeSafeAreaProvider';

/** Renders one component inside the app's providers, without the screens. */
export function renderComponent(element, session) {
  function Providers({ children }) {
    return (
      <FakeSafeAreaProvider>
        <FontScalingContext value={session.device.fontScaling}>
          <SessionContext value={session}>
            <QueryClientProvider client={session.cache.queryClient}>
              <NavigationContainer>
                <PortalProvider>{children}</PortalProvider>
              </NavigationContainer>
            </QueryClientProvider>
          </SessionContext>
        </FontScalingContext>
      </FakeSafeAreaProvider>
    );
  }
  return renderAsync(element, { wrapper: Providers });
}
