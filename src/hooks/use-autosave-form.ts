import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { createEdit, type FormEdit } from '@/lib/changed-values';
import { useTrackedForm } from './use-tracked-form';

const AUTOSAVE_DELAY_MS = 600;

interface AutosaveOptions<Values, Fields> {
  savedValues: Values;
  /** Converts `values` to the record's fields. An invalid value falls back to its base value. */
  parseValues(values: Values, baseValues: Values): Fields;
  enqueueEdit(edit: FormEdit<Fields>): unknown;
}

/**
 * A form that passes what changed since the last call to `enqueueEdit`: when typing pauses, when
 * the app leaves the foreground, and when it unmounts. Untouched fields follow `savedValues`.
 */
export function useAutosaveForm<Values extends FieldValues, Fields extends object>({
  savedValues,
  parseValues,
  enqueueEdit,
}: AutosaveOptions<Values, Fields>): UseFormReturn<Values> {
  // Values are never committed: the trimmed saved text would replace what the user is typing.
  const { form, getBaseValues } = useTrackedForm(savedValues, { mode: 'onChange' });
  const queuedChangesRef = useRef<Partial<Fields>>(undefined);

  const saveChanges = useEffectEvent(() => {
    const baseValues = getBaseValues();
    const baseFields = parseValues(baseValues, baseValues);
    const fields = parseValues(form.getValues(), baseValues);
    const edit = createEdit({ ...baseFields, ...queuedChangesRef.current }, fields);
    queuedChangesRef.current = createEdit(baseFields, fields)?.changes;
    if (edit) enqueueEdit(edit);
  });

  useEffect(() => {
    const scheduleFlush = debounce(flushChanges, AUTOSAVE_DELAY_MS);

    function flushChanges(): void {
      scheduleFlush.cancel();
      saveChanges();
    }

    const appStateSubscription = AppState.addEventListener('change', flushChanges);
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: scheduleFlush });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushChanges();
    };
  }, [form]);

  return form;
}
