import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { BottomBar } from '@/components/layout/BottomBar';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useOpenPrivacyPolicy } from '@/hooks/use-open-privacy-policy';
import { useSignIn } from '@/hooks/use-sign-in';
import { useCachedCourse } from '@/queries/courses/courses';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { ChosenCourse } from './components/ChosenCourse';
import { RegistrationFields } from './components/RegistrationFields';
import { useRegistration } from './hooks/use-registration';

type RegisterScreenProps = StaticScreenProps<{ courseId: string } | undefined>;

export function RegisterScreen({ route }: RegisterScreenProps): ReactElement {
  const { t } = useTranslation();
  const course = useCachedCourse(route.params?.courseId ?? '');
  const { form, restoredDraft, submission } = useRegistration(course?.discipline ?? 'both');
  const signIn = useSignIn();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        <Text role="heading" variant="title">
          {t('auth.registerTitle')}
        </Text>
        {course && <ChosenCourse course={course} />}
        <DraftNotice draft={restoredDraft} />
        <RegistrationFields form={form} onSubmit={submission.run} />
        <TextButton
          label={t('account.privacyPolicy')}
          className="-my-2 self-start px-1"
          onPress={openPrivacyPolicy}
        />
      </FormScrollView>
      <BottomBar>
        <ErrorNotice error={submission.error ?? signIn.error} />
        <Button
          label={t('auth.register')}
          isLoading={submission.isPending}
          isDisabled={signIn.isPending}
          onPress={submission.run}
        />
        {!isKeyboardVisible && (
          <View className="-my-2 flex-row flex-wrap items-center justify-center gap-x-1.5">
            <Text
              variant="control"
              color="muted-foreground"
              maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
              className="text-center font-normal"
            >
              {t('auth.haveAccount')}
            </Text>
            <TextButton
              label={t('auth.signIn')}
              onPress={() => signIn.run(form.getValues('email'))}
            />
          </View>
        )}
      </BottomBar>
    </Screen>
  );
}
