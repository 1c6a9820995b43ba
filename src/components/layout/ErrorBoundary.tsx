import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  prepareRestart?(): Promise<void>;
}

interface ErrorBoundaryState {
  status: 'running' | 'failed' | 'restarting';
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { status: 'running' };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { status: 'failed' };
  }

  async restartChildren(): Promise<void> {
    this.setState({ status: 'restarting' });
    await this.props.prepareRestart?.();
    this.setState({ status: 'running' });
  }

  render(): ReactNode {
    const { status } = this.state;
    if (status === 'running') return this.props.children;
    return (
      <ThemeProvider appearance="system">
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('common.crashTitle')}
          description={t('common.crashDescription')}
          action={{
            label: t('common.restart'),
            isLoading: status === 'restarting',
            onPress: () => this.restartChildren(),
          }}
        />
      </ThemeProvider>
    );
  }

  componentDidCatch(): void {
    // An error during start-up would otherwise stay behind the splash screen.
    hideSplashScreen();
  }
}
