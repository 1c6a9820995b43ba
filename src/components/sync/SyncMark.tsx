import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import { Badge } from '../ui/Badge';

/** Marks a record that has a pending or failed edit, of its own or of a record that it owns. */
export function SyncMark({
  recordId,
  className,
}: {
  recordId: string;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = useSyncStatus(recordId);
  if (status === 'synced') return null;
  return status === 'failed' ? (
    <Badge tone="danger" icon={CircleAlert} label={t('sync.failed')} className={className} />
  ) : (
    <Badge tone="warning" icon={CloudUpload} label={t('sync.pending')} className={className} />
  );
}
