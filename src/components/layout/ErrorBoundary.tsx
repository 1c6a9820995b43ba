import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ThemeProvider appearance="system">
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('common.crashTitle')}
          description={t('common.crashDescription')}
          action={{ label: t('common.restart'), onPress: () => this.setState({ hasError: false }) }}
        />
      </ThemeProvider>
    );
  }

  componentDidCatch(): void {
    // An error during start-up would otherwise stay behind the splash screen.
    hideSplashScreen();
  }
}
