import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import type { UploadState } from '@/queries/files/uploads';

export function UploadButtons({ upload }: { upload: UploadState }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {upload.status === 'failed' && (
        <IconButton
          variant="plain"
          icon={RefreshCw}
          label={t('common.retry')}
          onPress={upload.retryUpload}
        />
      )}
      <IconButton
        variant="plain"
        icon={X}
        label={t('staff.material.cancelUpload', { name: upload.name })}
        onPress={upload.cancelUpload}
      />
    </>
  );
}
