import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentEdits } from '@/queries/use-mutation-queue';
import { Message } from '../ui/Message';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { UnsentEditCard } from './UnsentEditCard';

export function UnsentEditsSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const edits = useUnsentEdits();
  return (
    <Sheet {...props} title={t('sync.sheetTitle')} isTitleHidden={edits.length === 0}>
      {edits.length === 0 && (
        <Message icon={CloudCheck} title={t('sync.allSynced')} className="py-6" />
      )}
      {edits.map((edit) => (
        <UnsentEditCard key={edit.id} edit={edit} />
      ))}
    </Sheet>
  );
}
