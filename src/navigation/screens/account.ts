import { RegisterScreen } from '@/features/auth/RegisterScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { WelcomeScreen } from '@/features/auth/WelcomeScreen';
import { CatalogueScreen } from '@/features/catalogue/CatalogueScreen';
import { CourseDetailScreen } from '@/features/catalogue/CourseDetailScreen';

export const visitorScreens = {
  Welcome: WelcomeScreen,
  Catalogue: CatalogueScreen,
  Register: RegisterScreen,
  SignIn: SignInScreen,
};

export const publicScreens = {
  CourseDetail: { screen: CourseDetailScreen, linking: 'courses/:courseId' },
};
