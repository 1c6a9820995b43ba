import { ChangePasswordScreen } from '@/features/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/features/profile/DeleteAccountScreen';
import { EditProfileScreen } from '@/features/profile/EditProfileScreen';

export const profileScreens = {
  EditProfile: EditProfileScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};
