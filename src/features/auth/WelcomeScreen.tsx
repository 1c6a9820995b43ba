import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ForgotPasswordButton } from '@/components/ForgotPasswordButton';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/hooks/use-window-size';
import { useSignIn } from '@/hooks/use-sign-in';
import { useFontScale, useIsLargeText } from '@/theme/font-scaling';
import { useTheme } from '@/theme/ThemeProvider';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const signIn = useSignIn();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isShortWindow = useIsShortWindow();
  // The artwork shrinks as the text grows, so that the buttons stay in view.
  const cardWidth = (height * (isShortWindow ? 0.17 : 0.22)) / Math.max(1, fontScale);
  const hasTagline = !useIsLargeText() && !signIn.error;

  return (
    <Screen>
      <LinearGradient
        colors={[colors.background, colors['primary-subtle'], colors.background]}
        locations={[0, 0.28, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <ScreenScrollView>
        <Logo />
        <View className="-mx-5 -mb-9 -mt-4 grow justify-center overflow-hidden pb-11 pt-6">
          <ArtworkFan set="welcome" cardWidth={cardWidth} />
        </View>
        <View className="grow-[0.4] gap-3">
          <Text role="heading" variant={isShortWindow ? 'title' : 'display'}>
            {t('auth.headline')}
          </Text>
          {hasTagline && <Text color="muted-foreground">{t('auth.tagline')}</Text>}
        </View>
        <View className="gap-3">
          <Button
            label={t('auth.browseCourses')}
            onPress={() => navigation.navigate('Catalogue')}
          />
          <ErrorNotice error={signIn.error} />
          <View className="flex-row flex-wrap gap-3">
            <Button
              variant="outline"
              className="min-w-[45%] grow"
              label={t('auth.signIn')}
              isLoading={signIn.isPending}
              onPress={signIn.run}
            />
            <Button
              variant="tinted"
              className="min-w-[45%] grow"
              label={t('auth.register')}
              onPress={() => navigation.navigate('Register')}
            />
          </View>
          <ForgotPasswordButton className="-mb-4 -mt-2 self-center" />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
