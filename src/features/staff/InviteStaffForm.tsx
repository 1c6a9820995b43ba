import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { EmailField } from '@/components/forms/UserFields';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useToast } from '@/hooks/use-toast';
import { inviteStaff } from '@/queries/invitations/invitations.commands';
import { useSession } from '@/session/session-context';
import { foldEmail } from '@server/features/users/users.rules';
import { OwnPasswordField } from './OwnPasswordField';

interface InviteStaffFormProps {
  initialEmail: string;
  onSent(): void;
}

export function InviteStaffForm({ initialEmail, onSent }: InviteStaffFormProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const { form, restoredDraft, clearDraft } = useDraftForm(
    'staff-invitation',
    { email: initialEmail, password: '' },
    { prefilledFields: ['email'] },
  );
  const submission = useFormSubmit(form, async (values) => {
    await inviteStaff(session, values);
    await clearDraft();
    onSent();
    showToast({ message: t('people.invitations.sent', { email: foldEmail(values.email) }) });
  });

  return (
    <>
      <Text color="muted-foreground">{t('people.staff.inviteDescription')}</Text>
      <DraftNotice draft={restoredDraft} />
      <EmailField
        control={form.control}
        name="email"
        autoComplete="off"
        {...getNextFieldProps(form, 'password')}
      />
      <OwnPasswordField control={form.control} name="password" onSubmitEditing={submission.run} />
      <ErrorNotice error={submission.error} />
      <Button
        label={t('people.staff.send')}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
}
