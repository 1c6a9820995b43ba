import type { ComponentProps, ReactElement } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '@server/http/validation.rules';
import { FormTextField } from './FormTextField';

/** For text that is saved as it is typed: stops at `maxLength`, and shows a hint there. */
export function LimitedTextField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: ComponentProps<typeof FormTextField<Values, Name>> & { maxLength: number },
): ReactElement {
  const { control, name, maxLength, hint } = props;
  const { t } = useTranslation();
  const text: string = useWatch({ control, name });
  const isFull = countCharacters(text) >= maxLength;
  return (
    <FormTextField
      {...props}
      hint={isFull ? t('projects.fields.limitReached', { maxLength }) : hint}
    />
  );
}
