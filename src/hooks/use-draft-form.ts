import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { getChangedValues } from '@/lib/changed-values';
import { createFailureLogger } from '@/lib/logger';
import { useSession } from '@/session/session-context';

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The fields that differ from the initial values: what an edit sends. */
  getChanges(): Partial<Values>;
  /** Call once the values are saved or queued. */
  clearDraft(): Promise<void>;
}

function omitPasswords(values: object): object {
  return Object.fromEntries(Object.entries(values).filter(([name]) => !/password/i.test(name)));
}

/**
 * A form whose changed fields survive leaving the screen, a restart and an expired sign-in.
 * A field with "password" in its name is never stored. A form whose values can refer to an upload
 * needs `listFileKeys`, or the next start removes that upload.
 */
export function useDraftForm<Values extends FieldValues>(
  draftId: string,
  values: Values,
  listFileKeys?: (values: Values) => string[],
): DraftForm<Values> {
  const { drafts } = useSession();
  const [initialValues] = useState(values);
  const defaultValues = { ...initialValues, ...drafts.getRecord(draftId)?.values };
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });

  const saveDraft = useEffectEvent((draftValues: object) => {
    const fileKeys = listFileKeys?.(form.getValues()) ?? [];
    drafts
      .putRecord({ id: draftId, values: draftValues, fileKeys })
      .catch(createFailureLogger('save a draft'));
  });

  useEffect(() => {
    const getDraftValues = (): object =>
      omitPasswords(getChangedValues(initialValues, form.getValues()));
    let savedValues = cloneDeep(getDraftValues());

    return form.subscribe({
      formState: { values: true },
      callback() {
        const draftValues = getDraftValues();
        // A blur or a submission is reported too, and must not restore a cleared draft.
        if (isEqual(draftValues, savedValues)) return;
        savedValues = cloneDeep(draftValues);
        saveDraft(savedValues);
      },
    });
  }, [form, initialValues]);

  return {
    form,
    getChanges: () => getChangedValues(initialValues, form.getValues()),
    clearDraft: () => drafts.removeRecords([draftId]),
  };
}
