import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatBytes } from '@/lib/format-bytes';
import type { StorageUsage } from '@/services/generated/api';

const WARNING_PERCENT = 90;

export function StorageUsageRow({ usedBytes, limitBytes }: StorageUsage): ReactElement {
  const { t } = useTranslation();
  const title = t('profile.storage.title');
  const sizes = { used: formatBytes(usedBytes), limit: formatBytes(limitBytes) };
  const percent = Math.min(Math.ceil((usedBytes * 100) / limitBytes), 100);

  return (
    <ListRow
      leading={<Icon icon={Cloud} />}
      title={title}
      subtitle={t('profile.storage.usage', sizes)}
    >
      <ProgressBar percent={percent} label={title} className="my-1.5" />
      {percent >= WARNING_PERCENT && (
        <Text variant="caption" color="danger">
          {t('profile.storage.warning')}
        </Text>
      )}
    </ListRow>
  );
}
