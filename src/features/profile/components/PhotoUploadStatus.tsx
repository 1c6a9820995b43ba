import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadProgress } from '@/components/sync/UploadProgress';
import { Notice } from '@/components/ui/Notice';
import { useUpload } from '@/queries/files/uploads';

export function PhotoUploadStatus({ fileKey }: { fileKey: string }): ReactElement {
  const { t } = useTranslation();
  const upload = useUpload(fileKey);

  if (upload?.errorMessage) {
    const canRetry = upload.status === 'failed';
    return (
      <Notice
        tone="danger"
        message={upload.errorMessage}
        detail={t(canRetry ? 'common.retry' : 'sync.discard')}
        onPress={canRetry ? upload.retryUpload : upload.cancelUpload}
      />
    );
  }
  if (upload?.status === 'offline') {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        message={t('profile.photo.title')}
        detail={upload.label}
      />
    );
  }
  return <UploadProgress fileKey={fileKey} />;
}
