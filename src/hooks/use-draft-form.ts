import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { createEdit, type FormEdit } from '@/lib/changed-values';
import { createFailureLogger } from '@/lib/logger';
import type { Draft } from '@/session/session';
import { useSession } from '@/session/session-context';
import { useOnLeave } from './use-on-leave';
import { useTrackedForm } from './use-tracked-form';

export interface DraftOptions<Values> {
  /** Changes to these fields end when the user leaves the form. List the choices of a sheet. */
  transientFields?: (keyof Values)[];
  /** Fields that the user filled by opening the form. A different prefill replaces their draft. */
  prefilledFields?: (keyof Values)[];
  /** The uploads that `values` refer to. The next start removes an upload that is not listed. */
  listFileKeys?(values: Values): string[];
}

export interface RestoredDraft {
  /** Resets the form to its saved values. Returns the function that undoes this. */
  discardDraft(): () => void;
}

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** For `DraftNotice`. Null unless the form opened with a draft that it still has. */
  restoredDraft: RestoredDraft | null;
  getBaseValues(): Values;
  /** Call once the values are saved or queued. */
  clearDraft(): Promise<void>;
}

function restoreEdit<Values extends FieldValues>(
  draft: Draft | undefined,
  savedValues: Values,
  prefilledFields: (keyof Values)[],
): FormEdit<Values> | null {
  const baseValues: Values = { ...savedValues, ...draft?.baseValues };
  const values: Values = { ...savedValues, ...draft?.values };
  return createEdit(baseValues, values, (name) => {
    const isReplaced = prefilledFields.includes(name) && baseValues[name] !== savedValues[name];
    return !isReplaced && !isEqual(values[name], savedValues[name]);
  });
}

/**
 * A form whose changes survive leaving it, a restart and an expired sign-in, and whose other fields
 * follow `savedValues`. A visitor's changes end on leaving, because the phone may be shared. A
 * field with "password" in its name is never stored.
 */
export function useDraftForm<Values extends FieldValues>(
  draftId: string,
  savedValues: Values,
  { transientFields = [], prefilledFields = [], listFileKeys }: DraftOptions<Values> = {},
): DraftForm<Values> {
  const { account, drafts } = useSession();
  const [initialEdit] = useState(() =>
    restoreEdit(drafts.getRecord(draftId), savedValues, prefilledFields),
  );
  const [isRestored, setIsRestored] = useState(initialEdit !== null);
  const { form, getBaseValues, commitValues, resetForm } = useTrackedForm(savedValues, {
    initialEdit,
  });

  function getDraftEdit(excludedFields: (keyof Values)[] = []): FormEdit<Values> | null {
    const isStored = (name: keyof Values): boolean =>
      !/password/i.test(String(name)) && !excludedFields.includes(name);
    return cloneDeep(createEdit(getBaseValues(), form.getValues(), isStored));
  }

  function storeDraft(edit: FormEdit<Values> | null): void {
    const write = edit
      ? drafts.putRecord({
          id: draftId,
          values: edit.changes,
          baseValues: edit.expectedValues,
          fileKeys: listFileKeys?.(form.getValues()) ?? [],
        })
      : drafts.removeRecords([draftId]);
    write.catch(createFailureLogger('store a draft'));
  }

  const readEdit = useEffectEvent(getDraftEdit);
  const onEdit = useEffectEvent(storeDraft);
  useEffect(() => {
    let storedEdit = readEdit();
    if (!storedEdit && drafts.getRecord(draftId)) onEdit(null);
    return form.subscribe({
      formState: { values: true },
      callback() {
        const edit = readEdit();
        // A blur is reported too, and must not store again what leaving has removed.
        if (!isEqual(edit, storedEdit)) onEdit(edit);
        storedEdit = edit;
      },
    });
  }, [form, drafts, draftId]);

  useOnLeave(() => {
    if (!account) storeDraft(null);
    else if (transientFields.length > 0) storeDraft(getDraftEdit(transientFields));
  });

  function replaceDraft(edit: FormEdit<Values> | null): void {
    resetForm(edit);
    storeDraft(edit);
    setIsRestored(edit !== null);
  }

  function discardDraft(): () => void {
    const edit = getDraftEdit();
    replaceDraft(null);
    return () => replaceDraft(edit);
  }

  function clearDraft(): Promise<void> {
    commitValues();
    setIsRestored(false);
    return drafts.removeRecords([draftId]);
  }

  return { form, restoredDraft: isRestored ? { discardDraft } : null, getBaseValues, clearDraft };
}
