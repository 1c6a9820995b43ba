import { ForgotPasswordScreen } from '@/features/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/features/auth/ResetPasswordScreen';
import { CourseDetailScreen } from '@/features/catalogue/CourseDetailScreen';
import { RESET_LINK_PATH } from '@server/features/recovery/recovery.rules';

export const publicScreens = {
  CourseDetail: { screen: CourseDetailScreen, linking: 'courses/:courseId' },
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: { screen: ResetPasswordScreen, linking: RESET_LINK_PATH },
} as const;
