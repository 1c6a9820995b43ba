import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { ScreenList } from '@/components/layout/ScreenList';
import { PersonRow } from '@/components/PersonRow';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDraftForm } from '@/hooks/use-draft-form';
import { inviteStudents } from '@/queries/invitations/invitations.commands';
import type { InvitationBatch } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { MAX_INVITATION_BATCH_SIZE } from '@server/features/invitations/invitations.rules';
import { parseRecipientList } from '@server/features/invitations/recipient-list.rules';
import { InvalidEntries } from './InvalidEntries';

interface RecipientListFormProps {
  courseId: string;
  seatsLeft: number | undefined;
  onSent(batch: InvitationBatch): void;
}

export function RecipientListForm({
  courseId,
  seatsLeft = Infinity,
  onSent,
}: RecipientListFormProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { form, restoredDraft, clearDraft } = useDraftForm(`invitations/${courseId}`, { text: '' });
  const previewText = useDeferredValue(useWatch({ control: form.control, name: 'text' }));
  const { recipients, invalidEntries, duplicateCount } = useMemo(
    () => parseRecipientList(previewText),
    [previewText],
  );
  const submission = useFormSubmit(form, async ({ text }) => {
    const batch = await inviteStudents(session, courseId, parseRecipientList(text).recipients);
    await clearDraft();
    onSent(batch);
  });

  function validateRecipientCount(text: string): string | undefined {
    const recipientCount = parseRecipientList(text).recipients.length;
    if (recipientCount === 0) return t('people.classList.required');
    return recipientCount > MAX_INVITATION_BATCH_SIZE ? t('people.classList.tooMany') : undefined;
  }

  return (
    <>
      <ScreenList
        data={recipients}
        keyboardDismissMode="on-drag"
        keyExtractor={({ email }) => email}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={recipients.length}>
            <PersonRow person={item} />
          </ListGroupItem>
        )}
      >
        <DraftNotice draft={restoredDraft} />
        <FormTextField
          control={form.control}
          name="text"
          rules={{ validate: validateRecipientCount }}
          label={t('people.classList.label')}
          placeholder={t('people.classList.placeholder')}
          hint={t('people.classList.hint')}
          className="h-36"
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
        />
        <InvalidEntries entries={invalidEntries} />
        {recipients.length > seatsLeft && (
          <Notice tone="warning" message={t('people.classList.seats', { count: seatsLeft })} />
        )}
        {recipients.length > 0 && (
          <View className="pb-4">
            <SectionHeader
              title={t('people.classList.recipientCount', { count: recipients.length })}
              detail={
                duplicateCount > 0
                  ? t('people.classList.duplicateCount', { count: duplicateCount })
                  : undefined
              }
            />
          </View>
        )}
      </ScreenList>
      <SubmitBar
        label={t('people.classList.send', { count: recipients.length })}
        submission={submission}
      />
    </>
  );
}
