import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';

interface LinkFailureProps {
  failure: 'offline' | 'error';
  onRetry(): void;
}

export function LinkFailure({ failure, onRetry }: LinkFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      {failure === 'offline' ? (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('materials.link.offlineTitle')}
          description={t('materials.link.offlineDescription')}
        />
      ) : (
        <EmptyState
          icon={CloudAlert}
          tone="danger"
          title={t('materials.link.errorTitle')}
          description={t('materials.link.errorDescription')}
          action={{
            variant: 'tinted',
            size: 'small',
            icon: RefreshCw,
            label: t('common.retry'),
            onPress: onRetry,
          }}
        />
      )}
    </ScreenScrollView>
  );
}
