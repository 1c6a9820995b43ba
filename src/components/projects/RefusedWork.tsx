import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadState } from '@/queries/files/uploads';
import { EmptyState } from '../layout/EmptyState';
import { ScreenScrollView } from '../layout/ScreenScrollView';

interface RefusedWorkProps {
  upload: UploadState;
  onRemove(): void;
}

/** Names a file that the server will never accept, and the cause. */
export function RefusedWork({ upload, onRemove }: RefusedWorkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('projects.work.refusedTitle', { name: upload.name })}
        description={upload.errorMessage ?? undefined}
        action={{ variant: 'outline', label: t('common.remove'), onPress: onRemove }}
      />
    </ScreenScrollView>
  );
}
