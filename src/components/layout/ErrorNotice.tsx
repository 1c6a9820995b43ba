import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/error-messages';
import { Notice } from '../ui/Notice';

/** Shows why a request failed, or nothing when `error` is null. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      message={describeError(error)}
      detail={onRetry && t('common.retry')}
      onPress={onRetry}
    />
  );
}
