import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { updateProfile, type ProfileChanges } from '@/queries/profile.mutations';
import { useEnqueueMutation } from '@/queries/use-mutation-queue';
import type { ProgrammeInterest, User } from '@/services/generated/api';
import { normalizeFullName, normalizePhone } from '@server/features/users/users.rules';

export interface ProfileValues {
  fullName: string;
  phone: string;
  bio: string;
  programmeInterest: ProgrammeInterest;
}

interface ProfileFormState {
  form: UseFormReturn<ProfileValues>;
  submission: AsyncAction<[]>;
}

/** Normalises the text as the server does, so that it does not change when it syncs. */
function normalizeChanges({
  fullName,
  phone,
  bio,
  ...changes
}: Partial<ProfileValues>): ProfileChanges {
  return {
    ...changes,
    ...(fullName !== undefined && { fullName: normalizeFullName(fullName) }),
    ...(phone !== undefined && { phone: normalizePhone(phone) || null }),
    ...(bio !== undefined && { bio: bio.trim() || null }),
  };
}

export function useProfileForm(user: User): ProfileFormState {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const { form, getChanges, clearDraft } = useDraftForm<ProfileValues>('profile', {
    fullName: user.fullName,
    phone: user.phone ?? '',
    bio: user.bio ?? '',
    programmeInterest: user.programmeInterest ?? 'both',
  });

  async function saveProfile(): Promise<void> {
    const changes = normalizeChanges(getChanges());
    const hasChanges = Object.keys(changes).length > 0;
    if (hasChanges && !(await enqueueMutation(updateProfile, changes))) return;
    await clearDraft();
    navigation.goBack();
  }

  return { form, submission: useFormSubmit(form, saveProfile) };
}
