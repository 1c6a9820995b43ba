import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/error-messages';
import { Notice } from '../ui/Notice';
import { useVoiceOverAnnouncement } from '../ui/use-voice-over-announcement';

/** Shows why a request failed, or nothing when `error` is null. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const message = error ? describeError(error) : undefined;
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <Notice
      tone="danger"
      message={message}
      detail={onRetry && t('common.retry')}
      onPress={onRetry}
    />
  );
}
