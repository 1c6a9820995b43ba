import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RestoredDraft } from '@/hooks/use-draft-form';
import { useToast } from '@/hooks/use-toast';
import { Notice } from '../ui/Notice';

interface DraftNoticeProps {
  draft: RestoredDraft | null;
  onDiscarded?(): void;
}

/** Announces that a form opened with a draft, and offers Discard. Every draft form renders it. */
export function DraftNotice({ draft, onDiscarded }: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  if (!draft) return null;

  const discardDraft = (): void => {
    const undoDiscard = draft.discardDraft();
    showToast({
      message: t('common.draft.discarded'),
      action: { label: t('common.draft.undo'), onPress: undoDiscard },
    });
    onDiscarded?.();
  };

  return (
    <Notice
      tone="warning"
      icon={PencilLine}
      message={t('common.draft.restored')}
      detail={t('common.draft.discard')}
      onPress={discardDraft}
    />
  );
}
