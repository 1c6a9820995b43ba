import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Mode,
  type UseFormReturn,
} from 'react-hook-form';
import { listChangedFields, type FormEdit } from '@/lib/changed-values';

interface TrackedForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** For each field, the value that it showed before the user changed it. */
  getBaseValues(): Values;
  /** Makes the form's values its base values. */
  commitValues(): void;
  /** Shows the latest `savedValues`, with `edit` applied. */
  resetForm(edit: FormEdit<Values> | null): void;
}

/** A form whose unchanged fields follow `savedValues`. A changed field keeps its base value. */
export function useTrackedForm<Values extends FieldValues>(
  savedValues: Values,
  { initialEdit, mode }: { initialEdit?: FormEdit<Values> | null; mode?: Mode },
): TrackedForm<Values> {
  const defaultValues = { ...savedValues, ...initialEdit?.changes } as DefaultValues<Values>;
  const form = useForm<Values>({ mode, defaultValues });
  const savedValuesRef = useRef(savedValues);
  const baseValuesRef = useRef<Values>({ ...savedValues, ...initialEdit?.expectedValues });

  useEffect(() => {
    const changedNames = listChangedFields(baseValuesRef.current, form.getValues());
    for (const name of listChangedFields(savedValuesRef.current, savedValues)) {
      if (changedNames.includes(name)) continue;
      baseValuesRef.current = { ...baseValuesRef.current, [name]: savedValues[name] };
      form.setValue(name as FieldPath<Values>, savedValues[name]);
    }
    savedValuesRef.current = savedValues;
  }, [form, savedValues]);

  return {
    form,
    getBaseValues: () => baseValuesRef.current,
    commitValues() {
      baseValuesRef.current = cloneDeep(form.getValues());
    },
    resetForm(edit) {
      baseValuesRef.current = { ...savedValuesRef.current, ...edit?.expectedValues };
      form.reset({ ...savedValuesRef.current, ...edit?.changes });
    },
  };
}
