import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DownloadState } from '@/offline/downloads/download-state';
import type { ColorName } from '@/theme/colors';
import { Text } from '../ui/Text';
import type { DownloadSummary } from './use-download-summary';

const COLORS: Partial<Record<DownloadState, ColorName>> = {
  waitingForConnection: 'warning',
  waitingForWifi: 'warning',
  outdated: 'warning',
  failed: 'danger',
  paused: 'muted-foreground',
};

/** Shows why a download is not progressing. Renders nothing in any other state. */
export function DownloadStateText({ summary }: { summary: DownloadSummary }): ReactElement | null {
  const { t } = useTranslation();
  const color = summary.retryText ? 'warning' : COLORS[summary.state];
  if (!color) return null;
  return (
    <Text variant="caption" color={color} className="font-semibold">
      {summary.retryText ?? summary.failureText ?? t(`downloads.state.${summary.state}`)}
    </Text>
  );
}
