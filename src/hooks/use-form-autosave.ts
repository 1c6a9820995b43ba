import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { getChangedValues } from '@/lib/changed-values';

const AUTOSAVE_DELAY_MS = 600;

/**
 * Passes the fields that changed since the last call to `saveChanges`: when typing pauses, when the
 * app leaves the foreground, and when the form unmounts.
 */
export function useFormAutosave<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveChanges: (changes: Partial<Values>) => unknown,
): void {
  const onChanges = useEffectEvent(saveChanges);

  useEffect(() => {
    let savedValues = { ...form.getValues() };
    const scheduleFlush = debounce(flushChanges, AUTOSAVE_DELAY_MS);

    function flushChanges(): void {
      scheduleFlush.cancel();
      const changes = getChangedValues(savedValues, form.getValues());
      savedValues = { ...savedValues, ...changes };
      if (Object.keys(changes).length > 0) onChanges(changes);
    }

    const appStateSubscription = AppState.addEventListener('change', flushChanges);
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: scheduleFlush });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushChanges();
    };
  }, [form]);
}
