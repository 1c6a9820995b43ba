import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WorkThumbnail } from '@/components/projects/WorkThumbnail';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { joinDetails } from '@/lib/join-details';
import { useUpload } from '@/queries/files/uploads';
import type { WorkItem } from '@/services/generated/api';

/** A file that the server will never accept. Its sheet names the cause and removes the file. */
export function RefusedTile({ item }: { item: WorkItem }): ReactElement | null {
  const { t } = useTranslation();
  const upload = useUpload(item.fileKey);
  const [isOpen, setIsOpen] = useState(false);
  if (!upload?.errorMessage) return null;

  return (
    <>
      <SpringPressable
        aria-label={joinDetails([upload.name, upload.label])}
        onPress={() => setIsOpen(true)}
      >
        <WorkThumbnail item={item} />
      </SpringPressable>
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('projects.work.refusedTitle', { name: upload.name })}
        description={upload.errorMessage}
        confirmLabel={t('common.remove')}
        onConfirm={upload.cancelUpload}
      />
    </>
  );
}
