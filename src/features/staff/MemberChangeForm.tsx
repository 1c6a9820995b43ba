import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/hooks/use-toast';
import { STAFF_DIRECTORY_KEY } from '@/queries/staff/staff-directory';
import type { StaffMember } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { MEMBER_CHANGES, type MemberChange } from './member-changes';
import { OwnPasswordField } from './OwnPasswordField';

interface MemberChangeFormProps {
  member: StaffMember;
  change: MemberChange;
  onSaved(): void;
}

export function MemberChangeForm({
  member: { id, fullName },
  change,
  onSaved,
}: MemberChangeFormProps): ReactElement {
  const { t } = useTranslation();
  const { api, cache } = useSession();
  const showToast = useToast();
  const { fields, isDestructive } = MEMBER_CHANGES[change];
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useFormSubmit(form, async ({ password }) => {
    await api
      .PATCH('/staff/{id}', { params: { path: { id } }, body: { ...fields, password } })
      .finally(() => void cache.queryClient.invalidateQueries({ queryKey: STAFF_DIRECTORY_KEY }));
    onSaved();
    showToast({ message: t(`people.staff.changes.${change}.result`, { name: fullName }) });
  });

  return (
    <>
      <Text color="muted-foreground">{t(`people.staff.changes.${change}.description`)}</Text>
      <OwnPasswordField control={form.control} name="password" onSubmitEditing={submission.run} />
      <ErrorNotice error={submission.error} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={t(`people.staff.changes.${change}.label`)}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
}
