import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorToast } from '@/hooks/use-error-toast';
import { shareUpload } from '@/offline/files/share-file';
import { useSession } from '@/session/session-context';
import { Button } from '../ui/Button';

/** Shares a queued file. For a photo taken in the app, the queue holds the only copy. */
export function SaveCopyButton({ fileKey }: { fileKey: string }): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const upload = useStore(session.uploadQueue.store, (uploads) => uploads[fileKey]);
  // Android rejects a second share while the first one's sheet is open.
  const shareAction = useAsyncAction(async () => {
    if (upload) await shareUpload(session, upload).catch(showError);
  });
  if (!upload) return null;

  return (
    <Button
      variant="muted"
      size="small"
      className="grow"
      icon={Share}
      label={t('picker.saveCopy')}
      isLoading={shareAction.isPending}
      onPress={shareAction.run}
    />
  );
}
