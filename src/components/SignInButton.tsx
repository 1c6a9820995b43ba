import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useSignIn } from '@/hooks/use-sign-in';
import { Button } from './ui/Button';

/** For a header, which has no space for an inline error. */
export function SignInButton(): ReactElement {
  const { t } = useTranslation();
  const { run: signIn, isPending, error } = useSignIn();
  const showError = useErrorToast();

  useEffect(() => {
    if (error) showError(error);
  }, [error, showError]);

  return (
    <Button
      variant="tinted"
      size="small"
      label={t('auth.signIn')}
      isLoading={isPending}
      onPress={signIn}
    />
  );
}
