import { type ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { DateField } from './DateField';

interface FormDateFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> {
  label: string;
  hint?: string;
}

/** A `DateField` bound to a react-hook-form field. */
export function FormDateField<Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  hint,
  ...controllerProps
}: FormDateFieldProps<Values, Name>): ReactElement {
  const { field, fieldState } = useController(controllerProps);
  return (
    <DateField
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
