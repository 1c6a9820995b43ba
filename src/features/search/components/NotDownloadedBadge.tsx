import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useMaterialFile } from '@/queries/downloads/downloads';
import type { Material } from '@/services/generated/api';

interface NotDownloadedBadgeProps {
  courseId: string;
  material: Material;
}

export function NotDownloadedBadge({
  courseId,
  material,
}: NotDownloadedBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { path } = useMaterialFile(courseId, material);
  if (path) return null;
  return <Badge label={t('downloads.state.notDownloaded')} icon={CloudOff} className="mt-1" />;
}
