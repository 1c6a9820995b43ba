import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppErrorCode } from '@/lib/app-error';
import { describeErrorCode } from '@/lib/error-messages';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Message, type MessageProps } from '../ui/Message';

interface ErrorStateProps {
  /** Names what failed: "Courses didn’t load". */
  title: string;
  errorCode: AppErrorCode;
  onRetry(): void;
}

/** Replaces content that could not be loaded and was never saved. */
export function ErrorState({ title, errorCode, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const messageProps: MessageProps =
    errorCode === 'offline'
      ? {
          icon: CloudOff,
          tone: 'warning',
          title: t('sync.notSavedTitle'),
          description: t('sync.notSavedDescription'),
        }
      : { icon: CloudAlert, tone: 'danger', title, description: describeErrorCode(errorCode) };

  return (
    <Card className="px-6 py-9">
      <Message {...messageProps}>
        <Button
          variant="tinted"
          size="small"
          icon={RefreshCw}
          label={t('common.retry')}
          onPress={onRetry}
        />
      </Message>
    </Card>
  );
}
