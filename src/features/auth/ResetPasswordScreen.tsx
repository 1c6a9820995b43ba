import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ResetPasswordForm } from './components/ResetPasswordForm';

type ResetPasswordScreenProps = StaticScreenProps<{ token?: string } | undefined>;

export function ResetPasswordScreen({ route }: ResetPasswordScreenProps): ReactElement {
  const token = route.params?.token ?? '';
  return (
    <Screen>
      <ScreenHeader />
      {/* A second link updates this screen's parameters, and must not inherit the first's error. */}
      <ResetPasswordForm key={token} token={token} />
    </Screen>
  );
}
