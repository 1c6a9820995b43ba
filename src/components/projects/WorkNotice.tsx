import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedFile } from '@/queries/files/files';
import { useUpload } from '@/queries/files/uploads';
import { Notice } from '../ui/Notice';
import { isPdfItem, type DisplayedWork } from './displayed-work';

interface WorkNoticeProps {
  item: DisplayedWork;
  isTemporary?: boolean;
}

/** Indicates that `item` is not uploaded yet, or that its original is not downloaded. */
export function WorkNotice({ item, isTemporary }: WorkNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const upload = useUpload(item.fileKey);
  const needsOriginal = !upload && !isPdfItem(item);
  const original = useSavedFile(
    { fileKey: item.fileKey, variant: 'original', isTemporary },
    needsOriginal,
  );

  if (upload?.status === 'refused') return null;
  if (upload?.errorMessage) {
    return (
      <Notice
        tone="danger"
        message={upload.errorMessage}
        detail={t('common.retry')}
        onPress={upload.retryUpload}
      />
    );
  }
  if (upload) return <Notice tone="warning" icon={CloudUpload} message={upload.label} />;
  if (!needsOriginal || !original.error) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={t('projects.work.previewOnly')}
      detail={t('common.retry')}
      onPress={original.refetch}
    />
  );
}
