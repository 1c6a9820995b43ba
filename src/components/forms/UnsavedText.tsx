import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '@/session/session-context';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

const TEXT_FIELD_NAMES = ['title', 'description', 'summary', 'url', 'body', 'remarks'];

/** The text in the draft of a record that no longer exists, so that it can be copied. */
export function UnsavedText({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const text = Object.entries(drafts.getRecord(draftId)?.values ?? {})
    .filter(([name, value]) => TEXT_FIELD_NAMES.includes(name) && value)
    .map(([, value]) => String(value))
    .join('\n\n');
  if (!text) return null;

  return (
    <Field label={t('staff.form.unsavedText')} hint={t('staff.form.unsavedTextHint')}>
      <View className="rounded-input bg-muted p-4">
        <Text selectable>{text}</Text>
      </View>
    </Field>
  );
}
