import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { createFieldRules } from '@/components/forms/field-errors';
import { FormTextField } from '@/components/forms/FormTextField';
import { getNextFieldProps } from '@/components/forms/next-field-props';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { FullNameField, PhoneField, ProgrammeInterestField } from '@/components/forms/UserFields';
import { FormScrollView } from '@/components/layout/FormScrollView';
import type { User } from '@/services/generated/api';
import { BIO_MAX_LENGTH, validateBio } from '@server/features/users/users.rules';
import { countCharacters } from '@server/http/validation.rules';
import { useProfileForm, type ProfileValues } from '../hooks/use-profile-form';
import { PhotoEditor } from './PhotoEditor';

function BioField({ control }: { control: Control<ProfileValues> }): ReactElement {
  const { t } = useTranslation();
  const length = countCharacters(useWatch({ control, name: 'bio' }).trim());
  return (
    <FormTextField
      control={control}
      name="bio"
      rules={createFieldRules(validateBio, t('auth.fieldErrors.bio', { returnObjects: true }))}
      label={t('profile.edit.bio')}
      placeholder={t('profile.edit.bioPlaceholder')}
      hint={t('profile.edit.bioLength', { length, maxLength: BIO_MAX_LENGTH })}
      multiline
    />
  );
}

export function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { form, restoredDraft, submission } = useProfileForm(user);
  const { control } = form;

  return (
    <>
      <FormScrollView>
        <PhotoEditor user={user} />
        <DraftNotice draft={restoredDraft} />
        <FullNameField control={control} name="fullName" {...getNextFieldProps(form, 'phone')} />
        <PhoneField control={control} name="phone" {...getNextFieldProps(form, 'bio')} />
        {user.role === 'student' && (
          <ProgrammeInterestField control={control} name="programmeInterest" />
        )}
        <BioField control={control} />
      </FormScrollView>
      <SubmitBar label={t('common.save')} submission={submission} />
    </>
  );
}
