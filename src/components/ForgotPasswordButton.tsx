import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from './ui/TextButton';

interface ForgotPasswordButtonProps {
  /** Fills in the recovery screen's field. */
  email?: string;
  className?: string;
}

export function ForgotPasswordButton({
  email,
  className,
}: ForgotPasswordButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      label={t('auth.forgotPassword')}
      className={className}
      onPress={() => navigation.navigate('ForgotPassword', { email })}
    />
  );
}
