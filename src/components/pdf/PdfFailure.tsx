import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { PdfFailureReason } from '@/device/pdf-protocol';
import { EmptyState } from '../layout/EmptyState';

interface PdfFailureProps {
  reason: PdfFailureReason;
  onRetry(): void;
  onShare(): void;
}

export function PdfFailure({ reason, onRetry, onShare }: PdfFailureProps): ReactElement {
  const { t } = useTranslation();
  const hasPassword = reason === 'password';
  const action = hasPassword
    ? { icon: Share2, label: t('pdf.openInAnotherApp'), onPress: onShare }
    : { icon: RefreshCw, label: t('common.retry'), onPress: onRetry };

  return (
    <ScrollView contentContainerClassName="grow px-5 pb-16">
      <EmptyState
        icon={hasPassword ? Lock : FileX}
        tone={hasPassword ? 'warning' : 'danger'}
        title={t('pdf.failure.title')}
        description={t(`pdf.failure.${reason}`)}
        action={{ ...action, variant: 'tinted' }}
      />
    </ScrollView>
  );
}
