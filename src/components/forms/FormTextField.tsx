import type { ReactElement } from 'react';
import {
  Controller,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui/TextField';

type FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = TextFieldProps &
  Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> & {
    /** Converts the typed text to the form's value. */
    transformText?(text: string): string;
  };

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  transformText = (text) => text,
  ...props
}: FormTextFieldProps<Values, Name>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={(text) => field.onChange(transformText(text))}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}
