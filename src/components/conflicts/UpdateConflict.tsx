import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldEdit } from '@/offline/conflicts/field-edit';
import type { ConflictingMutation } from '@/offline/conflicts/handle-conflict';
import { listFieldConflicts, resolveField } from '@/offline/conflicts/update-conflicts';
import { getFieldLabel, isTextField } from './conflict-fields';
import { ConflictHeader } from './ConflictHeader';
import { TextConflict } from './TextConflict';
import { useResolveConflict } from './use-resolve-conflict';
import { ValueConflict } from './ValueConflict';

export interface ConflictProps {
  edit: ConflictingMutation;
  title: string;
  recordName?: string;
}

/** Asks about the first conflicting field. If there is another, the server refuses the edit again. */
export function UpdateConflict({
  edit,
  title,
  recordName: name,
}: ConflictProps): ReactElement | null {
  const { t } = useTranslation();
  const resolveConflict = useResolveConflict(edit);
  const payload = edit.payload as FieldEdit;
  const [conflict] = useMemo(
    () => listFieldConflicts(payload, edit.currentRecord),
    [payload, edit.currentRecord],
  );
  if (!conflict) return null;

  const field = getFieldLabel(conflict.field, payload);
  const Comparison = isTextField(conflict.field) ? TextConflict : ValueConflict;
  return (
    <>
      <ConflictHeader
        title={title}
        description={
          name
            ? t('conflicts.namedUpdateDescription', { field, name })
            : t('conflicts.updateDescription', { field })
        }
      />
      <Comparison
        key={conflict.field}
        edit={edit}
        conflict={conflict}
        onResolve={(value) => resolveConflict(resolveField(payload, conflict, value))}
      />
    </>
  );
}
