import { useNavigation } from '@react-navigation/native';
import { useEditorForm, type EditorForm } from '@/components/forms/use-editor-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { updateProfile, type ProfileChanges } from '@/queries/profile/profile.mutations';
import type { ProgrammeInterest, User } from '@/services/generated/api';
import { normalizeFullName, normalizePhone } from '@server/features/users/users.rules';

export interface ProfileValues {
  fullName: string;
  phone: string;
  bio: string;
  programmeInterest: ProgrammeInterest;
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

export function useProfileForm(user: User): EditorForm<ProfileValues> {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();

  return useEditorForm<ProfileValues>({
    draftId: 'profile',
    savedValues: {
      fullName: user.fullName,
      phone: user.phone ?? '',
      bio: user.bio ?? '',
      programmeInterest: user.programmeInterest ?? 'both',
    },
    enqueueEdit: (_values, changes) =>
      enqueueMutation(updateProfile, { changes: normalizeChanges(changes), expectedValues: user }),
    onSaved: navigation.goBack,
  });
}
