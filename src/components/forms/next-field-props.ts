import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Makes a field's return key focus `nextName` and keep the keyboard open. */
export function getNextFieldProps<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  nextName: FieldPath<Values>,
): TextInputProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
