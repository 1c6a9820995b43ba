import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { Module } from '@/services/generated/api';
import type { MilestoneValues } from './use-milestone-form';

interface CompletionFieldProps {
  control: Control<MilestoneValues>;
  modules: Module[];
}

/** Chooses a milestone's module, which completes it unless it `requiresSubmission`. */
export function CompletionField({ control, modules }: CompletionFieldProps): ReactElement {
  const { t } = useTranslation();
  const requiresSubmission = useWatch({ control, name: 'requiresSubmission' });
  const label = t(requiresSubmission ? 'staff.milestone.module' : 'staff.milestone.doneWhen');
  const options = [
    {
      id: null,
      text: t(requiresSubmission ? 'staff.milestone.noModule' : 'staff.milestone.tickedOff'),
    },
    ...modules.map(({ id, title }) => ({
      id,
      text: requiresSubmission ? title : t('staff.milestone.moduleCompleted', { title }),
    })),
  ];
  const { field, fieldState } = useController({
    control,
    name: 'moduleId',
    // A draft can name a module that has been deleted since.
    rules: {
      validate: (value) =>
        options.some(({ id }) => id === value) || t('staff.milestone.chooseOption'),
    },
  });

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        <ListGroup>
          {options.map(({ id, text }) => (
            <Pressable
              key={id ?? 'none'}
              role="radio"
              aria-checked={id === field.value}
              onPress={() => field.onChange(id)}
              className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
            >
              {id === field.value ? (
                <Icon icon={CircleCheck} size={22} color="primary" />
              ) : (
                <Icon icon={Circle} size={22} color="muted-foreground" />
              )}
              <Text variant="label" className="flex-1">
                {text}
              </Text>
            </Pressable>
          ))}
        </ListGroup>
      </View>
    </Field>
  );
}
