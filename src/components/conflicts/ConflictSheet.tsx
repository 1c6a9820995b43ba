import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConflictingMutation } from '@/offline/conflicts/handle-conflict';
import { useSession } from '@/session/session-context';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Sheet } from '../ui/Sheet';
import { DeletionConflict } from './DeletionConflict';
import { UpdateConflict } from './UpdateConflict';

interface ConflictSheetProps {
  /** The sheet is open while this is set. */
  edit: ConflictingMutation | undefined;
  onClose(): void;
}

export function ConflictSheet({ edit, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getDefinition } = useSession().mutationQueue;
  const record = edit && getDefinition(edit).describeRecord?.(edit.payload);
  const subject = t(`conflicts.subjects.${record?.type ?? 'unknown'}`);
  const isDeletion = edit?.operation === 'delete';
  const title = t(isDeletion ? 'conflicts.deletionTitle' : 'conflicts.updateTitle', { subject });
  const Conflict = isDeletion ? DeletionConflict : UpdateConflict;

  return (
    <Sheet isOpen={edit !== undefined} onClose={onClose} title={title} isTitleHidden>
      {edit && <Conflict key={edit.id} edit={edit} title={title} recordName={record?.name} />}
      {/* The next conflict replaces this one, where a second tap would decide it unseen. */}
      <DoubleTapGuard key={`${edit?.id}/guard`} />
    </Sheet>
  );
}
