import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { hasConflict } from '@/offline/conflicts/handle-conflict';
import type { UnsentMutation } from '@/offline/mutations/mutation';
import { isPermanentlyRefused } from '@/offline/mutations/refused-mutation';
import { isRefusedUpload } from '@/offline/uploads/upload';
import { useUnsentEdits } from '@/queries/core/use-mutation-queue';
import { useSession } from '@/session/session-context';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { UnsentEditCard } from './UnsentEditCard';

export function UnsentEditsSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { mutationQueue, uploadQueue } = useSession();
  const edits = useUnsentEdits();
  const uploads = useStore(uploadQueue.store);
  const isRetryable = (edit: UnsentMutation): boolean =>
    !isPermanentlyRefused(edit) &&
    !hasConflict(edit) &&
    !edit.fileKeys.some((fileKey) => isRefusedUpload(uploads[fileKey]));
  const retryableEdits = edits.filter((edit) => edit.errorCode && isRetryable(edit));

  async function retryFailedEdits(): Promise<void> {
    for (const edit of retryableEdits) await mutationQueue.retryMutation(edit);
  }

  return (
    <Sheet {...props} title={t('sync.sheetTitle')} isTitleHidden={edits.length === 0}>
      {edits.length === 0 && (
        <Message icon={CloudCheck} title={t('sync.allSynced')} className="py-6" />
      )}
      {retryableEdits.length > 1 && (
        <Button size="small" label={t('sync.retryAll')} onPress={retryFailedEdits} />
      )}
      {edits.map((edit) => (
        <UnsentEditCard key={edit.id} edit={edit} isRetryable={isRetryable(edit)} />
      ))}
    </Sheet>
  );
}
