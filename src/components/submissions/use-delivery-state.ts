import { t } from 'i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/use-is-online';
import type { UnsentSubmission } from '@/queries/submissions/unsent-submissions';
import { useSession } from '@/session/session-context';

export type DeliveryStage = 'offline' | 'uploading' | 'sending' | 'delayed' | 'failed';

interface DeliveryState {
  stage: DeliveryStage;
  label: string;
  /** The share of the submission's files that the server has. */
  percent: number;
}

export function useDeliveryState(edit: UnsentSubmission): DeliveryState {
  const { mutationQueue, uploadQueue } = useSession();
  const isOnline = useIsOnline();
  const isSending = useStore(mutationQueue.sendingIdStore, (id) => id === edit.id);
  const uploads = useStore(uploadQueue.store);
  const unsentKeys = edit.fileKeys.filter(
    (key) => uploads[key] && uploads[key].status !== 'uploaded',
  );
  const activeFraction = useStore(uploadQueue.progressStore, (fractions) =>
    unsentKeys.reduce((sum, key) => sum + (fractions[key] ?? 0), 0),
  );
  const itemCount = edit.fileKeys.length;
  const sentCount = itemCount - unsentKeys.length;

  function getStage(): DeliveryStage {
    if (edit.errorCode) return 'failed';
    if (!isOnline) return 'offline';
    if (edit.isUploading) return 'uploading';
    return isSending ? 'sending' : 'delayed';
  }

  const stage = getStage();
  return {
    stage,
    label: t(`submissions.delivery.${stage}`, { position: sentCount + 1, itemCount }),
    percent: Math.floor(((sentCount + activeFraction) * 100) / itemCount),
  };
}
