import type { FieldValues } from 'react-hook-form';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useDraftForm, type DraftForm, type DraftOptions } from '@/hooks/use-draft-form';
import { createEdit, type FormEdit } from '@/lib/changed-values';
import { useFormSubmit } from './use-form-submit';

interface EditorFormOptions<Values, Fields> extends DraftOptions<Values> {
  draftId: string;
  savedValues: Values;
  /** Converts the form's values, and its base values, to the record's fields. */
  parseValues(values: Values): Fields;
  /** Resolves to false when the edit could not be queued. Not called when nothing has changed. */
  enqueueEdit(edit: FormEdit<Fields>, fields: Fields): Promise<boolean>;
  onSaved(): void;
}

export interface EditorForm<Values extends FieldValues> extends DraftForm<Values> {
  submission: AsyncAction<[]>;
}

/** A form that keeps its draft until its edit is in the queue. */
export function useEditorForm<Values extends FieldValues, Fields extends object>({
  draftId,
  savedValues,
  parseValues,
  enqueueEdit,
  onSaved,
  ...draftOptions
}: EditorFormOptions<Values, Fields>): EditorForm<Values> {
  const draftForm = useDraftForm(draftId, savedValues, draftOptions);
  const submission = useFormSubmit(draftForm.form, async (values) => {
    const fields = parseValues(values);
    const edit = createEdit(parseValues(draftForm.getBaseValues()), fields);
    if (edit && !(await enqueueEdit(edit, fields))) return;
    await draftForm.clearDraft();
    onSaved();
  });
  return { ...draftForm, submission };
}
