import { ForgotPasswordScreen } from '@/features/auth/ForgotPasswordScreen';
import { RegisterScreen } from '@/features/auth/RegisterScreen';
import { ResetPasswordScreen } from '@/features/auth/ResetPasswordScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { WelcomeScreen } from '@/features/auth/WelcomeScreen';
import { CatalogueScreen } from '@/features/catalogue/CatalogueScreen';
import { CourseDetailScreen } from '@/features/catalogue/CourseDetailScreen';
import { RESET_LINK_PATH } from '@server/features/recovery/recovery.rules';

export const visitorScreens = {
  Welcome: WelcomeScreen,
  Catalogue: CatalogueScreen,
  Register: RegisterScreen,
  SignIn: SignInScreen,
};

export const publicScreens = {
  CourseDetail: { screen: CourseDetailScreen, linking: 'courses/:courseId' },
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: { screen: ResetPasswordScreen, linking: RESET_LINK_PATH },
};
