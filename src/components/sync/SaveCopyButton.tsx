import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useSession } from '@/session/session-context';
import { Button } from '../ui/Button';

/** Shares a queued file. For a photo taken in the app, the queue holds the only copy. */
export function SaveCopyButton({ fileKey }: { fileKey: string }): ReactElement | null {
  const { t } = useTranslation();
  const { device, uploadQueue } = useSession();
  const showError = useErrorToast();
  const upload = useStore(uploadQueue.store, (uploads) => uploads[fileKey]);
  if (!upload) return null;

  const { path, mime } = upload;
  return (
    <Button
      variant="muted"
      size="small"
      className="grow"
      icon={Share}
      label={t('picker.saveCopy')}
      onPress={() => device.sharing.shareFile({ path, mime }).catch(showError)}
    />
  );
}
