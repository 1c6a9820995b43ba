import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormSubmit } from './use-form-submit';

interface EditorFormOptions<Values> {
  draftId: string;
  savedValues: Values;
  /** Resolves to false when the edit could not be queued. Not called when nothing has changed. */
  enqueueEdit(values: Values, changes: Partial<Values>): Promise<boolean>;
  onSaved(): void;
  /** The uploads that `values` refer to, which the draft keeps across a restart. */
  listFileKeys?(values: Values): string[];
}

export interface EditorForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  savedValues: Values;
  submission: AsyncAction<[]>;
}

/** A form that keeps its draft until its edit is in the queue. */
export function useEditorForm<Values extends FieldValues>({
  draftId,
  savedValues,
  enqueueEdit,
  onSaved,
  listFileKeys,
}: EditorFormOptions<Values>): EditorForm<Values> {
  const { form, getChanges, clearDraft } = useDraftForm(draftId, savedValues, listFileKeys);
  const submission = useFormSubmit(form, async (values) => {
    const changes = getChanges();
    const isSaved = Object.keys(changes).length === 0 || (await enqueueEdit(values, changes));
    if (!isSaved) return;
    await clearDraft();
    onSaved();
  });
  return { form, savedValues, submission };
}
