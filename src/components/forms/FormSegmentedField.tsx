import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import type { ChoiceOption } from '../ui/choice';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';

interface FormSegmentedFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> {
  label: string;
  options: readonly ChoiceOption<FieldPathValue<Values, Name>>[];
}

/** A labelled `SegmentedControl` bound to a react-hook-form field. */
export function FormSegmentedField<Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  options,
  ...controllerProps
}: FormSegmentedFieldProps<Values, Name>): ReactElement {
  const { field, fieldState } = useController(controllerProps);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
