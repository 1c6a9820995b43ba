import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';

interface SaveStatusProps {
  projectId: string;
  className?: string;
}

export function SaveStatus({ projectId, className }: SaveStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = useSyncStatus(projectId);
  if (status === 'synced') {
    return <Badge icon={Check} label={t('projects.saved')} className={className} />;
  }
  if (status === 'pending' && isOnline) {
    return <Badge icon={RefreshCw} label={t('projects.syncing')} className={className} />;
  }
  return <SyncMark recordId={projectId} className={className} />;
}
