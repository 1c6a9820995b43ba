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
function parseValues({ fullName, phone, bio, programmeInterest }: ProfileValues): ProfileChanges {
  return {
    fullName: normalizeFullName(fullName),
    phone: normalizePhone(phone) || null,
    bio: bio.trim() || null,
    programmeInterest,
  };
}

export function useProfileForm(user: User): EditorForm<ProfileValues> {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();

  return useEditorForm({
    draftId: 'profile',
    savedValues: {
      fullName: user.fullName,
      phone: user.phone ?? '',
      bio: user.bio ?? '',
      programmeInterest: user.programmeInterest ?? 'both',
    },
    parseValues,
    enqueueEdit: (edit) => enqueueMutation(updateProfile, edit),
    onSaved: navigation.goBack,
  });
}
