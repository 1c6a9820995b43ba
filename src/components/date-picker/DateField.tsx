import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { formatDateAs } from '@/lib/dates';
import { Calendar, type CalendarProps } from './Calendar';

/** A calendar date, YYYY-MM-DD, that is chosen in a sheet. */
export function DateField({
  label,
  hint,
  error,
  value,
  range,
  onChange,
}: FieldProps & CalendarProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = value ? formatDateAs(value, 'EEE d MMMM yyyy') : t('staff.calendar.placeholder');

  function selectDate(date: string): void {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${dateText}`}
        onPress={() => setIsOpen(true)}
        className={mergeClasses(
          'min-h-14 flex-row items-center gap-3 rounded-input border-[1.5px] border-muted bg-muted px-4 py-3 active:opacity-60',
          error && 'border-danger bg-background',
        )}
      >
        <Text color={value ? 'foreground' : 'muted-foreground'} className="flex-1 text-input">
          {dateText}
        </Text>
        <Icon icon={CalendarIcon} color="muted-foreground" />
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Calendar value={value} range={range} onChange={selectDate} />
      </Sheet>
    </Field>
  );
}
