import { hide as hideSplashScreen } from 'expo-splash-screen';
import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary as ReactErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { EmptyState } from './EmptyState';

interface CrashScreenProps {
  prepareRestart?(): Promise<void>;
}

function CrashScreen({ prepareRestart }: CrashScreenProps): ReactElement {
  const { resetBoundary } = useErrorBoundary();
  const [isRestarting, setIsRestarting] = useState(false);

  async function restartChildren(): Promise<void> {
    setIsRestarting(true);
    await prepareRestart?.();
    resetBoundary();
  }

  return (
    <ThemeProvider appearance="system">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crashTitle')}
        description={t('common.crashDescription')}
        action={{ label: t('common.restart'), isLoading: isRestarting, onPress: restartChildren }}
      />
    </ThemeProvider>
  );
}

export function ErrorBoundary(props: PropsWithChildren<CrashScreenProps>): ReactElement {
  return (
    // An error during start-up would otherwise stay behind the splash screen.
    <ReactErrorBoundary fallback={<CrashScreen {...props} />} onError={() => hideSplashScreen()}>
      {props.children}
    </ReactErrorBoundary>
  );
}
