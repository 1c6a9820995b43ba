import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action';
import { applyFieldErrors, type FormMessages } from './field-errors';

/**
 * Validates `form` and passes its values to `submitValues`, once for a double tap. A refusal that
 * names a field appears beside it; any other failure becomes the action's `error`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<unknown>,
  messages: FormMessages<NoInfer<Values>> = {},
): AsyncAction<[]> {
  async function submitValidValues(values: Values): Promise<void> {
    try {
      await submitValues(values);
    } catch (error) {
      if (!applyFieldErrors(form, error, messages)) throw error;
    }
  }
  return useAsyncAction(() => form.handleSubmit(submitValidValues)());
}
