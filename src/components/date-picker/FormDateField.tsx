import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { formatDateAs } from '@/lib/dates';
import { Calendar } from './Calendar';

interface FormDateFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> {
  label: string;
  hint?: string;
}

/** A calendar date, YYYY-MM-DD, that is bound to a react-hook-form field and chosen in a sheet. */
export function FormDateField<Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  hint,
  ...controllerProps
}: FormDateFieldProps<Values, Name>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController(controllerProps);
  const [isOpen, setIsOpen] = useState(false);
  const dateText = field.value
    ? formatDateAs(field.value, 'EEE d MMMM yyyy')
    : t('staff.calendar.placeholder');

  function selectDate(date: string): void {
    field.onChange(date);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Pressable
        role="button"
        aria-label={`${label}: ${dateText}`}
        onPress={() => setIsOpen(true)}
        className={mergeClasses(
          'min-h-14 flex-row items-center gap-3 rounded-input border-[1.5px] border-muted bg-muted px-4 py-3 active:opacity-60',
          fieldState.invalid && 'border-danger bg-background',
        )}
      >
        <Text color={field.value ? 'foreground' : 'muted-foreground'} className="flex-1 text-input">
          {dateText}
        </Text>
        <Icon icon={CalendarIcon} color="muted-foreground" />
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Calendar value={field.value} onChange={selectDate} />
      </Sheet>
    </Field>
  );
}
