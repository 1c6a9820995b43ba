import { t } from 'i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeErrorCode } from '@/lib/error-messages';
import {
  isRefusedSubmission,
  type UnsentSubmission,
} from '@/queries/submissions/unsent-submissions';
import { useSession } from '@/session/session-context';

type DeliveryStage = 'offline' | 'uploading' | 'sending' | 'delayed' | 'interrupted' | 'refused';

interface DeliveryState {
  stage: DeliveryStage;
  label: string;
  tone: 'warning' | 'danger';
  errorMessage: string | null;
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
    if (isRefusedSubmission(edit)) return 'refused';
    if (!isOnline) return 'offline';
    if (edit.errorCode) return 'interrupted';
    if (edit.isUploading) return 'uploading';
    return isSending ? 'sending' : 'delayed';
  }

  const stage = getStage();
  return {
    stage,
    label: t(`submissions.delivery.${stage}`, { position: sentCount + 1, itemCount }),
    tone: stage === 'refused' ? 'danger' : 'warning',
    errorMessage: edit.errorCode && stage !== 'offline' ? describeErrorCode(edit.errorCode) : null,
    percent: Math.floor(((sentCount + activeFraction) * 100) / itemCount),
  };
}
