import { RegisterScreen } from '@/features/auth/RegisterScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { WelcomeScreen } from '@/features/auth/WelcomeScreen';
import { CatalogueScreen } from '@/features/catalogue/CatalogueScreen';

export const visitorScreens = {
  Welcome: WelcomeScreen,
  Catalogue: CatalogueScreen,
  Register: RegisterScreen,
  SignIn: SignInScreen,
} as const;
