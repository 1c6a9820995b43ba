import { ForgotPasswordScreen } from '@/features/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/features/auth/ResetPasswordScreen';
import { CourseDetailScreen } from '@/features/catalogue/CourseDetailScreen';
import { InvitationScreen } from '@/features/invitations/InvitationScreen';
import { INVITATION_LINK_PATH } from '@server/features/invitations/invitations.rules';
import { RESET_LINK_PATH } from '@server/features/recovery/recovery.rules';

export const publicScreens = {
  CourseDetail: { screen: CourseDetailScreen, linking: 'courses/:courseId' },
  ForgotPassword: ForgotPasswordScreen,
  Invitation: { screen: InvitationScreen, linking: INVITATION_LINK_PATH },
  ResetPassword: { screen: ResetPasswordScreen, linking: RESET_LINK_PATH },
} as const;
