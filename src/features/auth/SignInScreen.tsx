import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ForgotPasswordButton } from '@/components/ForgotPasswordButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useSignIn } from '@/hooks/use-sign-in';
import { useIsShortWindow } from '@/hooks/use-window-size';
import { useSession } from '@/session/session-context';
import { selectExpiredAccount } from '@/stores/auth.store';
import { ExpiredAccount } from './components/ExpiredAccount';

type SignInScreenProps = StaticScreenProps<
  { email: string; isPasswordReset?: boolean } | undefined
>;

export function SignInScreen({ route }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useSession();
  const signIn = useSignIn();
  const isShortWindow = useIsShortWindow();
  // Read once, so that the text does not change while the new session opens.
  const [expiredAccount] = useState(selectExpiredAccount(auth.store.getState()));
  const email = expiredAccount?.email;

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView contentContainerStyle={{ justifyContent: 'center' }}>
        {!isShortWindow && <ArtworkFan set="work" />}
        {expiredAccount ? (
          <ExpiredAccount account={expiredAccount} />
        ) : (
          <Message title={t('auth.signInTitle')} description={t('auth.signInDescription')} />
        )}
        {route.params?.isPasswordReset && (
          <Notice tone="primary" icon={Check} message={t('auth.reset.saved')} />
        )}
      </ScreenScrollView>
      <BottomBar>
        <ErrorNotice error={signIn.error} />
        <Button
          label={t('auth.signIn')}
          isLoading={signIn.isPending}
          onPress={() => signIn.run(route.params?.email ?? email)}
        />
        <View className="-my-1 flex-row flex-wrap justify-evenly gap-x-4">
          <ForgotPasswordButton email={email} />
          <TextButton
            label={t(email ? 'auth.useAnotherAccount' : 'auth.register')}
            onPress={email ? signIn.run : () => navigation.navigate('Register')}
          />
        </View>
      </BottomBar>
    </Screen>
  );
}
