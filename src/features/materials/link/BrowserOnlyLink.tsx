import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';

export function BrowserOnlyLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={ExternalLink}
        title={t('materials.link.browserOnlyTitle')}
        description={t('materials.link.browserOnlyDescription')}
      />
    </ScreenScrollView>
  );
}
